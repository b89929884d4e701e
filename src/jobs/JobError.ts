import { CodedError } from '../utils/CodedError';

type JobErrorCode =
  | 'allPagesRemoved'
  | 'headerOrFooterRequired'
  | 'inputsTooLarge'
  | 'keepTextUnavailable'
  | 'noPagesSelected'
  | 'notesTooLarge'
  | 'nothingFilledIn'
  | 'nothingMarked'
  | 'numberOutOfRange'
  | 'outOfMemory'
  | 'pageOrderInvalid'
  | 'pageOrderUnchanged'
  | 'pageRangeMalformed'
  | 'pageRangeReversed'
  | 'pageZero'
  | 'singlePage'
  | 'splitPageOutOfRange'
  | 'targetAlreadyMet'
  | 'targetSizeInvalid'
  | 'textTooLong'
  | 'tooFewImages'
  | 'tooFewPdfs'
  | 'tooManyInputs'
  | 'watermarkTextRequired'
  | 'wholeNumberOutOfRange';

export class JobError extends CodedError<JobErrorCode> {}
