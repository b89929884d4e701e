// The functions that the app can run in the worker. The app imports only their types.

// Queries
export { extractPage } from './extractPage';
export { readFillableDocument } from './fill/readFillableDocument';
export { inspectPdf } from './inspectPdf';
export { inspectPhoto, renderPhotoPreview } from './scan/photoQueries';
export { listUnpagedAttachments } from './select/selectPages';
export { countEarlierMarginLines, measureMarginText } from './stamp/marginQueries';
export { measurePhotoPage } from './tools/convertImagesToPdf';
export { listUncleanableAttachments } from './tools/removeMetadata';

// Tools
export { addHeaderFooter } from './tools/addHeaderFooter';
export { addPageNumbers } from './tools/addPageNumbers';
export { addWatermark } from './tools/addWatermark';
export { compressPdf } from './tools/compressPdf';
export { convertImagesToPdf } from './tools/convertImagesToPdf';
export { fillAndSign } from './tools/fillAndSign';
export { convertToText } from './tools/convertToText';
export { convertToImages } from './tools/convertToImages';
export { extractPages } from './tools/extractPages';
export { mergePdfs } from './tools/mergePdfs';
export { protectPdf } from './tools/protectPdf';
export { convertImagesToSearchablePdf, recognizeText } from './tools/recognizeText';
export { redactPdf } from './tools/redactPdf';
export { removeMetadata } from './tools/removeMetadata';
export { removePages } from './tools/removePages';
export { reorderPages } from './tools/reorderPages';
export { rotatePages } from './tools/rotatePages';
export { splitPdf } from './tools/splitPdf';
export { unlockAsImages } from './tools/unlockAsImages';
export { unlockPdf } from './tools/unlockPdf';

// Backups
export { decryptWithAge, encryptWithAge, unwrapAgeKey } from '../utils/ageCipher';
