import type {ErrorBody} from '@dayhaul/core';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {toErrorBody} from './http';

/** The store's thunk argument. */
export interface ApiExtra {
  http: AxiosInstance;
}

const overAxios: BaseQueryFn<AxiosRequestConfig, unknown, ErrorBody> = (
  request,
  {extra, signal},
) =>
  (extra as ApiExtra).http.request<unknown>({...request, signal}).then(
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
