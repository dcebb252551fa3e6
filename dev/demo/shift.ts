import {
  MINUTE_MS,
  type Activity,
  type Bind,
  type ChecklistAnswer,
  type ChecklistMoment,
  type MeReply,
  type Site,
} from '@dayhaul/core';
import type {PastTap} from './postTaps';

const KM_PER_MINUTE = 0.9;
const SIGNERS = ['K. Brandt', 'M. Okafor', 'J. Lindner'];

type Untimed<Each> = Each extends PastTap ? Omit<Each, 'time'> : never;

interface Plan extends Pick<MeReply, 'templates'> {
  startAt: number;
  bind: Bind;
  odometer: number;
  depot: Site;
  customers: Site[];
  /** Any whole number. It makes one day differ from the next. */
  variation: number;
}

/** A day's round: load at the depot, deliver to two customers and drive back. */
export function planShift(plan: Plan): {taps: PastTap[]; odometer: number} {
  const {bind, depot, customers, templates, variation} = plan;
  const taps: PastTap[] = [];
  const about = (usual: number): number =>
    Math.round(
      usual * (1 + 0.3 * Math.sin(variation * 7 * (taps.length + 1) + usual)),
    );
  let {odometer} = plan;
  let time = plan.startAt + about(30) * MINUTE_MS;
  let place = depot;

  function tap(what: Untimed<PastTap>, minutes: number): void {
    taps.push({...what, time, place});
    time += minutes * MINUTE_MS;
  }

  function spend(activity: Activity, minutes: number, note?: string): void {
    tap(
      {type: 'start_activity', activity, note, startOdometer: odometer},
      minutes,
    );
  }

  function cross(step: 'arrived' | 'left'): void {
    tap({type: 'visit', siteId: place.id, step, source: 'geofence'}, 2);
  }

  function driveTo(site: Site, minutes: number): void {
    spend('driving', 2);
    cross('left');
    time += minutes * MINUTE_MS;
    odometer += Math.round(minutes * KM_PER_MINUTE);
    place = site;
    cross('arrived');
  }

  function check(
    moment: ChecklistMoment,
    values: Record<string, ChecklistAnswer['value']>,
  ): void {
    const {id, items} = templates.find(template => template.moment === moment)!;
    const answers = items.map(
      ({key, label, kind}) =>
        ({key, label, kind, value: values[key] ?? null}) as ChecklistAnswer,
    );
    tap({type: 'checklist', templateId: id, answers}, 3);
  }

  tap({type: 'start_day', bind}, about(8));
  check('start_day', {tyres: true, fuel: about(75)});
  spend('loading', about(40));
  driveTo(customers[variation % customers.length], about(100));
  spend('waiting', about(20));
  spend('unloading', about(40));
  spend('pause', about(18));
  driveTo(customers[(variation + 1) % customers.length], about(110));
  spend('meal', about(50));
  spend('unloading', about(35));
  driveTo(depot, about(90));
  tap({type: 'end_trip', endOdometer: odometer}, 2);
  check('end_trip', {
    intact: true,
    pallets: about(14),
    signer: SIGNERS[variation % SIGNERS.length],
  });
  if (variation % 3 === 0) {
    spend('other', about(25), 'Refuelled and washed the trailer');
    tap({type: 'end_activity'}, 2);
  }
  tap({type: 'end_day'}, 0);
  return {taps, odometer};
}
