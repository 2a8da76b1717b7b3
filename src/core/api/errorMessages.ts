import { ApiError, NetworkError } from './errors';

/** A sentence for the parent. The server words its own errors. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'We couldn’t reach Crayonberry. Check your connection and try again.';
  }
  if (error instanceof ApiError && error.body) return error.body.message.replaceAll("'", '’');
  return 'Something went wrong. Please try again.';
}
