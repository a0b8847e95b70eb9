import {AxiosError, HttpStatusCode, isAxiosError} from 'axios';
import * as v from 'valibot';
import {i18n} from '../locales/i18n';
import {validators} from './schema';
import type {Schemas} from './types';

/** A failed request. `message` is written for the user. */
export class ApiError extends Error {
  /** The server's error code, or "timeout" or "unreachable" when the server gave no answer. */
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly status?: number;

  constructor(body: Schemas['Error'], status?: number) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.status = status;
  }

  get isConnectionError(): boolean {
    return this.code === 'timeout' || this.code === 'unreachable';
  }

  /** Whether the server refused the request, which proves that it had no effect. */
  get isClientError(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export function createConnectionError(code: 'timeout' | 'unreachable'): ApiError {
  return new ApiError({code, message: i18n.t(`common.errors.${code}`)});
}

/** Returns the error for a response with a failure `status`. `body` is its parsed JSON, if any. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (v.is(validators.Error, body)) {
    return new ApiError(body as Schemas['Error'], status);
  }
  // Without an error body, a 5xx is from the server's proxy, and any other status from the network.
  return status >= 500 && status !== HttpStatusCode.NetworkAuthenticationRequired
    ? new ApiError({code: 'internal', message: i18n.t('common.errors.server')}, status)
    : createConnectionError('unreachable');
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<unknown>(error)) {
    return new ApiError({code: 'unexpected', message: i18n.t('common.errors.unexpected')});
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return createConnectionError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
}
