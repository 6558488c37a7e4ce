import {InputError} from '../InputError';
import {DatabaseDownError} from '../store/DatabaseDownError';

/** Its message says all that an operator needs, so no stack is printed. */
export const isExplained = (error: unknown): error is Error =>
  error instanceof InputError ||
  error instanceof DatabaseDownError ||
  // The system's own, such as a folder that is missing or a disk that is full.
  (error instanceof Error && 'syscall' in error);
