import type {ErrorBody} from '@dayhaul/core';
import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
  type RootState,
} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {toErrorBody} from './http';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A refresh or a download, which lets records and photos go first. */
    waitsForOutbox?: boolean;
  }
}

/** The store's thunk argument. */
export interface ApiExtra {
  http: AxiosInstance;
}

/** Whether the screen already has an answer to show while it waits for this one. */
export function isRefetch({
  getState,
  queryCacheKey = '',
}: BaseQueryApi): boolean {
  const state = getState() as RootState<{}, string, 'api'>;
  return state.api.queries[queryCacheKey]?.data !== undefined;
}

const overAxios: BaseQueryFn<AxiosRequestConfig, unknown, ErrorBody> = (
  request,
  query,
) =>
  (query.extra as ApiExtra).http
    .request<unknown>({
      ...request,
      signal: query.signal,
      waitsForOutbox: isRefetch(query),
    })
    .then(
      ({data}) => ({data}),
      (error: unknown) => ({error: toErrorBody(error)}),
    );

/** Each subject's file adds its endpoints. */
export const api = createApi({
  baseQuery: overAxios,
  tagTypes: ['People', 'Board', 'Reviews', 'History'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
