import type { Schemas } from './types';

/** The server answered with an error status. A proxy's answer has no `body`. */
export class ApiError extends Error {
  readonly code: Schemas['ErrorCode'] | undefined;

  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError'] | undefined,
  ) {
    super(`Request failed with status ${status} and code ${body?.code}.`);
    this.code = body?.code;
  }
}

/** The server did not answer. */
export class NetworkError extends Error {
  constructor(request: Request, cause: unknown) {
    super(`${request.method} ${request.url} got no response.`, { cause });
  }
}

const isErrorBody = (value: unknown): value is Schemas['ApiError'] =>
  typeof value === 'object' && value !== null && 'code' in value && 'message' in value;

/** Resolves to the body of a successful response, and throws ApiError for any other. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, isErrorBody(error) ? error : undefined);
  return data as Data;
}

export function hasErrorCode(error: unknown, ...codes: Schemas['ErrorCode'][]): boolean {
  return error instanceof ApiError && error.code !== undefined && codes.includes(error.code);
}

/** Whether the same request may succeed if it is simply sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
