import type {
  SummaryQuery,
  SummaryReply,
  TimelineQuery,
  TimelineReply,
} from '@dayhaul/core';
import {api} from './api';

export const {useTimelineQuery, useSummaryQuery} = api.injectEndpoints({
  endpoints: build => ({
    timeline: build.query<TimelineReply, TimelineQuery>({
      query: params => ({url: '/timeline', params}),
      providesTags: ['History'],
    }),
    summary: build.query<SummaryReply, SummaryQuery>({
      query: params => ({url: '/summary', params}),
      providesTags: ['History'],
    }),
  }),
});
