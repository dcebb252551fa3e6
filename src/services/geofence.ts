import {
  crossingSchema,
  fenceSchema,
  fenceStateSchema,
  OUTSIDE_ALL,
  sitesToVisit,
  trackFix,
  type Fix,
  type Me,
  type Progress,
} from '@dayhaul/core';
import pLimit from 'p-limit';
import {z} from 'zod';
import {ignoreStorageFailure} from '../storage/disk';
import type {StoredValueKey} from '../storage/storedValues';
import {crossingFound} from '../redux/locationSlice';
import {selectOpenJourney} from '../redux/selectors';
import {saveCrossings} from '../session/recordTap';
import type {Session} from '../session/session';

const CACHE_KEY: StoredValueKey = 'cache/geofence';

/** What must outlive a restart. It holds no position of the driver's. */
const trackingSchema = z.object({
  journeyId: z.string(),
  state: fenceStateSchema,
  /** The circles of open visits, which close even if the site is taken off the list. */
  visited: z.array(fenceSchema),
});
type Tracking = z.infer<typeof trackingSchema>;

const cacheSchema = trackingSchema.extend({unsaved: z.array(crossingSchema)});
type WithCrossings = z.infer<typeof cacheSchema>;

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
        this.tracking = await this.trackingOf(journey.journeyId);
        if (fix) {
          this.take(track(this.tracking, fix, journey, state.profile.me));
        }
      }
      await saveCrossings(this.session).catch(ignoreStorageFailure);
      await this.remember().catch(ignoreStorageFailure);
    });
  }

  private async trackingOf(journeyId: string): Promise<Tracking> {
    if (!this.tracking) {
      const stored = await this.session.storedValues
        .read(CACHE_KEY, cacheSchema)
        .catch(ignoreStorageFailure);
      if (stored?.journeyId === journeyId) {
        this.take(stored);
      }
    }
    return this.tracking?.journeyId === journeyId
      ? this.tracking
      : {journeyId, state: OUTSIDE_ALL, visited: []};
  }

  private take({unsaved, ...tracking}: WithCrossings): void {
    this.tracking = tracking;
    unsaved.forEach(crossing =>
      this.session.store.dispatch(crossingFound(crossing)),
    );
  }

  private async remember(): Promise<void> {
    const {store, storedValues} = this.session;
    const value = {
      ...this.tracking,
      unsaved: store.getState().location.unsavedCrossings,
    };
    const text = JSON.stringify(value);
    if (this.tracking && text !== this.written) {
      await storedValues.write(CACHE_KEY, value);
      this.written = text;
    }
  }
}

function track(
  before: Tracking,
  fix: Fix,
  journey: Progress,
  me: Me,
): WithCrossings {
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
    unsaved: crossings,
    visited: fences.filter(
      ({id}) =>
        state.inside.includes(id) ||
        (visiting.includes(id) && !crossings.some(({siteId}) => siteId === id)),
    ),
  };
}
