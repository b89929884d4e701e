import about from './about.json';
import app from './app.json';
import common from './common.json';
import deviceErrors from './deviceErrors.json';
import editor from './editor.json';
import files from './files.json';
import folders from './folders.json';
import jobErrors from './jobErrors.json';
import noteExport from './noteExport.json';
import notes from './notes.json';
import password from './password.json';
import pdfErrors from './pdfErrors.json';
import recentlyDeleted from './recentlyDeleted.json';
import renderErrors from './renderErrors.json';
import settings from './settings.json';
import storageErrors from './storageErrors.json';
import tools from './tools.json';
import transfer from './transfer.json';
import transferErrors from './transferErrors.json';
import viewer from './viewer.json';

export default {
  about,
  app,
  common,
  deviceErrors,
  editor,
  files,
  folders,
  jobErrors,
  noteExport,
  notes,
  password,
  pdfErrors,
  recentlyDeleted,
  renderErrors,
  settings,
  storageErrors,
  tools,
  transfer,
  transferErrors,
  viewer,
};
