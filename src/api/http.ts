import {
  errorBodySchema,
  SERVER_HEADER,
  SESSION_ENDED,
  type ErrorBody,
} from '@dayhaul/core';
import axios, {
  AxiosError,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponseTransformer,
} from 'axios';
import {makeReadsConditional} from './conditionalReads';

const TIMEOUT_MS = 15_000;

/** The `code` of a call that our server did not answer. */
export const UNREACHABLE = 'unreachable';
/** The `code` of a call that a proxy failed in our server's place. */
export const SERVER_DOWN = 'server_down';

const PROXY_FAILURES = [500, 502, 503, 504];

/** Something other than our server answered, such as a Wi-Fi portal. It has no `response`. */
export class ForeignAnswer extends AxiosError {
  readonly foreignStatus: number;

  constructor(status: number) {
    super('The answer is not from our server', `FOREIGN_${status}`);
    this.foreignStatus = status;
  }
}

const rejectForeign: AxiosResponseTransformer = (body, headers, status = 0) => {
  if (!headers.has(SERVER_HEADER)) {
    throw new ForeignAnswer(status);
  }
  return body;
};

export interface Credentials {
  token: string;
  onSessionEnded(): void;
}

export function bearerHeader(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

export function createHttp(
  serverUrl: string,
  credentials?: Credentials,
): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    headers: credentials && bearerHeader(credentials.token),
    transformResponse: [rejectForeign].concat(
      axios.defaults.transformResponse ?? [],
    ),
    // Together these make a body that was cut short an error instead of a result.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (toErrorBody(error).code === SESSION_ENDED) {
      credentials?.onSessionEnded();
    }
    throw error;
  });
  makeReadsConditional(http);
  return http;
}

/** What our server said about a failed call, given axios's error or RTK Query's. */
export function toErrorBody(error: unknown): ErrorBody {
  if (
    error instanceof ForeignAnswer &&
    PROXY_FAILURES.includes(error.foreignStatus)
  ) {
    return {code: SERVER_DOWN, message: ''};
  }
  const body: unknown = isAxiosError(error) ? error.response?.data : error;
  return (
    errorBodySchema.safeParse(body).data ?? {code: UNREACHABLE, message: ''}
  );
}

/** As against a server that was reached and failed. */
export function isOffline(error: unknown): boolean {
  return toErrorBody(error).code === UNREACHABLE;
}
