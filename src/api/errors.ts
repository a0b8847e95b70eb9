import {AxiosError, isAxiosError} from 'axios';
import {i18n} from '../locales/i18n';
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

  /** Whether the server refused the request, which proves that it had no effect. */
  get isClientError(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Schemas['Error'] | undefined>(error)) {
    return new ApiError({code: 'unexpected', message: i18n.t('common.errors.unexpected')});
  }
  if (error.response?.data?.code) {
    return new ApiError(error.response.data, error.response.status);
  }
  // A response without an error body comes from a proxy or a captive portal, not from the server.
  const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  return new ApiError({code, message: i18n.t(`common.errors.${code}`)});
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
}
