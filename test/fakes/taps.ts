import type {Tap, TapOf} from '@dayhaul/core';
import {SITE, TEMPLATE} from './ids';

export const START_DAY: Tap = {
  type: 'start_day',
  bind: {method: 'manual', plate: 'B-DH 204', reason: 'damaged'},
};
export const CHANGE_VEHICLE: Tap = {
  type: 'change_vehicle',
  bind: {method: 'manual', plate: 'B-DH 311', reason: 'damaged'},
};
export const DRIVE: Tap = {
  type: 'start_activity',
  activity: 'driving',
  startOdometer: 120_300,
};
export const PAUSE: Tap = {type: 'start_activity', activity: 'pause'};
export const END_ACTIVITY: Tap = {type: 'end_activity'};
export const END_TRIP: Tap = {type: 'end_trip', endOdometer: 120_450};
export const END_DAY: Tap = {type: 'end_day'};
export const LOGOUT: Tap = {type: 'logout'};

export function otherWork(note: string): Tap {
  return {type: 'start_activity', activity: 'other', note};
}

export function visit(step: TapOf<'visit'>['step']): Tap {
  return {type: 'visit', siteId: SITE, step, source: 'manual'};
}

export function message(driverId: string, body: string, photoId?: string): Tap {
  return {type: 'message', driverId, body, photoId};
}

export function checklist(
  journeyId: string,
  photoIds: string[] = [],
  label = 'Lights work',
): Tap {
  return {
    type: 'checklist',
    journeyId,
    templateId: TEMPLATE,
    answers: [
      {key: 'lights', label, kind: 'yes_no', value: true},
      ...photoIds.map((value, index) => ({
        key: `photo${index}`,
        label: 'The load',
        kind: 'photo' as const,
        value,
      })),
    ],
  };
}
