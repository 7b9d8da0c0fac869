import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** 'network_error': no response arrived. 'unexpected_error': the failure has no API error body. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'unexpected_error';

/** The error with which every API request rejects. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    detail: string,
    readonly status?: number,
  ) {
    super(detail);
  }

  /** Whether the same request may succeed later: there was no response, or a 5xx status. */
  get isTransient(): boolean {
    return this.code === 'network_error' || (this.status !== undefined && this.status >= 500);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return new ApiError('unexpected_error', String(error));
  }
  if (!error.response) return new ApiError('network_error', error.message);
  const { data, status } = error.response;
  return new ApiError(data?.code ?? 'unexpected_error', data?.detail ?? error.message, status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
