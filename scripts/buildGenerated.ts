// Writes the git-ignored `generated` directories. With --watch, rebuilds the WebView pages.
import { buildEditorHtml } from './buildEditorHtml';
import { buildLicenseList } from './buildLicenseList';
import { buildRendererPage } from './buildRendererPage';

const shouldWatch = process.argv.includes('--watch');

void Promise.all([
  buildEditorHtml(shouldWatch),
  buildRendererPage(shouldWatch),
  buildLicenseList(),
]);
