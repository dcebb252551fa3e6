import type {
  BoardDriver,
  BoardReply,
  ReviewsReply,
  ReviewsSeen,
} from '@dayhaul/core';
import {api} from './api';

export const boardApi = api.injectEndpoints({
  endpoints: build => ({
    board: build.query<BoardDriver[], void>({
      query: () => ({url: '/board'}),
      transformResponse: ({drivers}: BoardReply) => drivers,
      providesTags: ['Board'],
    }),
    reviews: build.infiniteQuery<ReviewsReply, void, {before?: number}>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({reviews, hasMore}) =>
          hasMore ? {before: reviews.at(-1)?.id} : undefined,
      },
      query: ({pageParam}) => ({url: '/reviews', params: pageParam}),
      providesTags: ['Reviews'],
    }),
    markSeen: build.mutation<unknown, ReviewsSeen>({
      query: data => ({url: '/reviews/seen', method: 'POST', data}),
      invalidatesTags: ['Reviews'],
      async onQueryStarted({ids = [], upTo = 0}, {dispatch, queryFulfilled}) {
        if (await queryFulfilled.catch(() => null)) {
          dispatch(
            boardApi.util.updateQueryData('reviews', undefined, ({pages}) => {
              for (const page of pages) {
                page.reviews = page.reviews.filter(
                  ({id}) => id > upTo && !ids.includes(id),
                );
              }
            }),
          );
        }
      },
    }),
  }),
});

export const {useReviewsInfiniteQuery, useMarkSeenMutation} = boardApi;

/** The board service holds the subscription, so screens only select. */
export const selectBoard = boardApi.endpoints.board.select();
