import {randomUUID} from 'node:crypto';
import {MINUTE_MS, toInstant} from '@dayhaul/core';
import type {Account} from '../../../dev/server';

export const UNKNOWN_TRUCK = {
  method: 'manual',
  plate: 'XX-999',
  reason: 'missing',
};

export function envelope(item: object, extra = {}) {
  return {...item, sentAt: toInstant(Date.now()), ...extra};
}

/** Makes items as one install of the app would, and sends them as its user. */
export function createPhone(account: Account) {
  const installId = randomUUID();
  let seq = 0;

  const item = (kind: string, payload: any, createdAt = payload.at) => ({
    v: 1,
    id: randomUUID(),
    installId,
    seq: seq++,
    kind,
    createdAt: createdAt ?? toInstant(Date.now()),
    payload,
  });

  /** A journey's records, each at so many minutes after `start`. */
  function day(start: string | number, journeyId: string = randomUUID()) {
    const record = (kind: string, minutes: number, payload: object) =>
      item(kind, {
        journeyId,
        at: toInstant(new Date(start).getTime() + minutes * MINUTE_MS),
        ...payload,
      });
    const event = (type: string, minutes: number, extra = {}) =>
      record('event', minutes, {
        type,
        lat: null,
        lng: null,
        gpsWeak: true,
        ...extra,
      });
    return {
      journeyId,
      record,
      event,
      start: (bind: object = UNKNOWN_TRUCK) => event('start_day', 0, {bind}),
    };
  }

  return {
    item,
    day,
    message: (body: string, extra = {}) =>
      item('message', {driverId: account.id, body, ...extra}),
    send: (sent: object, extra = {}) =>
      account.call('POST', '/outbox', envelope(sent, extra)),
    /** Sends items one after another, each of which must be stored. Gives their flags. */
    async deliver(...items: object[]): Promise<string[][]> {
      const flags = [];
      for (const next of items) {
        flags.push((await account.ok('POST', '/outbox', envelope(next))).flags);
      }
      return flags;
    },
  };
}
