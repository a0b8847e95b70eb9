import axios, {isCancel, type AxiosResponse} from 'axios';
import {convertToApiError, createConnectionError} from './errors';
import type {Topic} from './topics';
import type {Method, Path, RequestInput, ResponseBody} from './types';

const requestTimeoutMs = 15_000;
/** A 10 MB file needs longer than other requests on a mobile network. */
const uploadTimeoutMs = 120_000;

interface RequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Receives each topic that a successful write has changed. */
  onTopicChanged?: (topic: Topic) => void;
  /** Replaces the current session's token. */
  token?: string;
}

export interface ApiClient {
  baseUrl: string;
  sendRequest<M extends Method, P extends Path<M>>(
    method: M,
    path: P,
    input: RequestInput<M, P> & RequestOptions,
  ): Promise<ResponseBody<M, P>>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onSessionRejected: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

interface UntypedInput extends RequestOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({baseURL: options.baseUrl, transitional: {clarifyTimeoutError: true}});

  async function sendRequest<Body>(
    method: Method,
    path: string,
    input: UntypedInput,
  ): Promise<Body> {
    const token = input.token ?? options.getToken();
    const isUpload = input.body instanceof FormData;
    try {
      const response = await http.request<Body>({
        method,
        url: fillPathParameters(path, input.path as Record<string, string>),
        params: input.query,
        data: input.body,
        signal: input.signal,
        timeout: isUpload ? uploadTimeoutMs : requestTimeoutMs,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Content-Type': isUpload ? 'multipart/form-data' : 'application/json',
          'Idempotency-Key': input.idempotencyKey,
        },
      });
      if (!isApiResponse(response)) {
        throw createConnectionError('unreachable');
      }
      options.onReachabilityChange(true);
      const changedTopics: Topic[] = response.headers['changed-topics']?.split(',') ?? [];
      changedTopics.forEach(topic => input.onTopicChanged?.(topic));
      return response.data;
    } catch (cause) {
      if (isCancel(cause)) {
        throw cause;
      }
      const error = convertToApiError(cause);
      options.onReachabilityChange(!error.isConnectionError);
      // A late 401 for an earlier session must not end the current one.
      if (error.status === 401 && token === options.getToken()) {
        options.onSessionRejected();
      }
      throw error;
    }
  }

  return {baseUrl: options.baseUrl, sendRequest};
}

/** The API sends JSON, CSV or no content. Other text is a captive portal's page or a truncated body. */
function isApiResponse({status, headers, data}: AxiosResponse<unknown>): boolean {
  const isCsv = String(headers['content-type']).startsWith('text/csv');
  return typeof data !== 'string' || isCsv || status === 204;
}

function fillPathParameters(path: string, values: Record<string, string>): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}
