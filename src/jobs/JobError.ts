import { CodedError } from '../utils/CodedError';

type JobErrorCode = 'outOfMemory';

export class JobError extends CodedError<JobErrorCode> {}
