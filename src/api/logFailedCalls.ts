import {isAxiosError, type AxiosInstance} from 'axios';
import type {Logger} from '../device';
import {toErrorBody} from './http';

/** So that no caller who can do without an answer has to. */
export function logFailedCalls(http: AxiosInstance, log: Logger): void {
  http.interceptors.response.use(undefined, (error: unknown) => {
    log.warn('call failed', error, {
      path: isAxiosError(error) ? error.config?.url : undefined,
      code: toErrorBody(error).code,
    });
    throw error;
  });
}
