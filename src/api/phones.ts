import type {Phone, PhonesReply} from '@dayhaul/core';
import {api} from './api';

export const phonesApi = api.injectEndpoints({
  endpoints: build => ({
    phones: build.query<Phone[], string>({
      query: driverId => ({url: '/phones', params: {driverId}}),
      transformResponse: ({phones}: PhonesReply) => phones,
      providesTags: (_phones, _error, id) => [{type: 'History', id}],
    }),
    signPhoneOut: build.mutation<unknown, string>({
      query: id => ({url: `/phones/${id}`, method: 'DELETE'}),
      invalidatesTags: ['History'],
    }),
  }),
});
