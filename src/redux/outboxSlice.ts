import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {OutboxView} from '../outbox';

export const outboxChanged = createAction<OutboxView>('outbox/changed');

const EMPTY: OutboxView = {
  journeys: [],
  entries: {get: () => undefined, all: () => [].values(), refusedIds: () => []},
  status: {
    waiting: 0,
    sendable: 0,
    failed: 0,
    unreadable: 0,
    sending: false,
    checking: false,
    holdUp: null,
    nextTryAt: null,
    lastSuccessAt: null,
    sentOfBacklog: 0,
    logoutQueued: false,
    logoutUnsaved: false,
    unflushed: false,
  },
};

/** A plain reducer, because Immer would walk every record on each tap. */
export function outboxReducer(
  state: OutboxView = EMPTY,
  action: UnknownAction,
): OutboxView {
  return outboxChanged.match(action) ? action.payload : state;
}
