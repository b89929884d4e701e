// Writes the git-ignored `generated` directories. With --watch, rebuilds the WebViews' scripts.
import { buildEditorHtml } from './buildEditorHtml';
import { buildEngineAssets } from './buildEngineAssets';
import { buildLicenseList } from './buildLicenseList';
import { buildTextViewHtml } from './buildTextViewHtml';

const shouldWatch = process.argv.includes('--watch');

void Promise.all([
  buildEditorHtml(shouldWatch),
  buildEngineAssets(shouldWatch),
  buildTextViewHtml(shouldWatch),
  buildLicenseList(),
]);
