import {SESSION_ENDED, type ErrorBody} from '@dayhaul/core';
import axios, {isAxiosError, type AxiosInstance} from 'axios';
import {z} from 'zod';

const TIMEOUT_MS = 15_000;

/** The `code` of a call that our server did not answer. */
export const UNREACHABLE = 'unreachable';

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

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
    // Together these make a Wi-Fi portal's page an error instead of a result.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (toErrorBody(error).code === SESSION_ENDED) {
      credentials?.onSessionEnded();
    }
    throw error;
  });
  return http;
}

/** What our server said about a failed call, given axios's error or RTK Query's. */
export function toErrorBody(error: unknown): ErrorBody {
  const body: unknown = isAxiosError(error) ? error.response?.data : error;
  return errorBody.safeParse(body).data ?? {code: UNREACHABLE, message: ''};
}
