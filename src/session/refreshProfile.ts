import {dateIn, type MeReply, type TimelineReply} from '@dayhaul/core';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {toErrorBody} from '../api/http';
import type {TryResult} from '../utils/retryLoop';
import {accountDeactivated, profileLoaded} from '../redux/profileSlice';
import {selectJourneys} from '../redux/selectors';
import type {Session} from './session';

export async function refreshProfile(session: Session): Promise<TryResult> {
  const {http, store} = session;
  try {
    const {openDay, ...me} = (await http.get<MeReply>('/me')).data;
    try {
      // First, so that a new phone never offers to start a day that is already open.
      await session.outbox.adopt(openDay);
    } finally {
      store.dispatch(
        profileLoaded(
          copyWithStructuralSharing(store.getState().profile.me, me),
        ),
      );
    }
    if (me.profile.role === 'driver') {
      await adoptDaysShownOnHome(session, me.company.timezone);
    }
    return 'done';
  } catch (error) {
    if (toErrorBody(error).code === 'account_inactive') {
      store.dispatch(accountDeactivated());
    }
    return 'stalled';
  }
}

/** Another phone may have worked today, or ended a day that this one holds as open. */
async function adoptDaysShownOnHome(
  {http, store, outbox, device}: Session,
  timezone: string,
): Promise<void> {
  const openSince = selectJourneys(store.getState())
    .filter(journey => journey.state !== 'off')
    .map(journey => journey.startedAt);
  for (const date of new Set(
    [...openSince, device.clock.now()].map(time => dateIn(timezone, time)),
  )) {
    const {data} = await http.get<TimelineReply>('/timeline', {params: {date}});
    await outbox.adopt(data.records);
  }
}
