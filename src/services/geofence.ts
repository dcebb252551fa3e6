import {
  OUTSIDE_ALL,
  RuleBroken,
  sitesToVisit,
  trackFix,
  type Crossing,
  type Fence,
  type FenceState,
  type Fix,
  type Progress,
} from '@dayhaul/core';
import pLimit from 'p-limit';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey} from '../storage/storedValues';
import type {Me} from '../redux/profileSlice';
import {selectOpenJourney} from '../redux/selectors';
import type {Session} from '../session/session';

const CACHE_KEY: StoredValueKey = 'cache/geofence';

/** What must outlive a restart. It holds no position of the driver's. */
interface Tracking {
  journeyId: string;
  state: FenceState;
  /** Confirmed crossings that storage has not taken yet, oldest first. */
  unsaved: Crossing[];
  /** The circles of open visits, which close even if the site is taken off the list. */
  visited: Fence[];
}

/** Turns fixes into visits of the open day. */
export class Geofence {
  private readonly session: Session;
  private readonly inTurn = pLimit(1);
  private tracking: Tracking | undefined;
  private written = '';

  constructor(session: Session) {
    this.session = session;
  }

  /** With no fix, it only tries again to save what could not be saved before. */
  follow(fix: Fix | null): Promise<void> {
    return this.inTurn(async () => {
      const state = this.session.store.getState();
      const journey = selectOpenJourney(state);
      if (journey && state.profile.me) {
        const before = await this.trackingOf(journey.journeyId);
        this.tracking = fix
          ? track(before, fix, journey, state.profile.me)
          : before;
        await this.saveCrossings(this.tracking.unsaved);
        await this.remember().catch(ignoreStorageFailure);
      }
    });
  }

  private async trackingOf(journeyId: string): Promise<Tracking> {
    const known =
      this.tracking ??
      (await this.session.outbox.storedValues
        .read<Tracking>(CACHE_KEY)
        .catch(ignoreStorageFailure));
    return known?.journeyId === journeyId
      ? known
      : {journeyId, state: OUTSIDE_ALL, unsaved: [], visited: []};
  }

  private async saveCrossings(unsaved: Crossing[]): Promise<void> {
    try {
      while (unsaved.length > 0) {
        await this.session.record({
          type: 'visit',
          source: 'geofence',
          ...unsaved[0],
        });
        unsaved.shift();
      }
    } catch (error) {
      // A broken rule means that the day ended in the same instant.
      if (!(error instanceof RuleBroken)) {
        ignoreStorageFailure(error);
      }
    }
  }

  private async remember(): Promise<void> {
    const text = JSON.stringify(this.tracking);
    if (text !== this.written) {
      await this.session.outbox.storedValues.write(CACHE_KEY, this.tracking);
      this.written = text;
    }
  }
}

function track(
  before: Tracking,
  fix: Fix,
  journey: Progress,
  me: Me,
): Tracking {
  const visiting = journey.openVisits.map(({siteId}) => siteId);
  // Later entries replace earlier ones, so an edited site has its new circle.
  const byId = new Map(
    [
      ...before.visited,
      ...me.sites.filter(({id}) => visiting.includes(id)),
      ...sitesToVisit(me, journey, fix.at),
    ].map(({id, lat, lng, radiusM}) => [id, {id, lat, lng, radiusM}]),
  );
  const fences = [...byId.values()];
  const {state, crossings} = trackFix(before.state, fix, fences, visiting);
  return {
    journeyId: journey.journeyId,
    state,
    unsaved: [...before.unsaved, ...crossings],
    visited: fences.filter(
      ({id}) =>
        state.inside.includes(id) ||
        (visiting.includes(id) && !crossings.some(({siteId}) => siteId === id)),
    ),
  };
}
