// Writes the git-ignored `generated` directories. With --watch, rebuilds the WebView pages.
import { buildEditorPage } from './buildEditorPage';
import { buildLicenseList } from './buildLicenseList';
import { buildRendererPage } from './buildRendererPage';

const shouldWatch = process.argv.includes('--watch');

void Promise.all([
  buildEditorPage(shouldWatch),
  buildRendererPage(shouldWatch),
  buildLicenseList(),
]);
