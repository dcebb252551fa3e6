import {randomUUID as newId} from 'node:crypto';
import {DEFAULT_WORK_RULE} from '@dayhaul/core';
import {createRecentLog} from '../../src/device/recentLog';
import {Outbox} from '../../src/outbox';
import {profileLoaded} from '../../src/redux/profileSlice';
import {openStore} from '../../src/redux/store';
import {driverServices} from '../../src/services/driverServices';
import {FakeClock} from '../fakes/clock';
import {MemoryStorage} from '../fakes/storage';

/** A driver's real services, outbox and store, on a phone with no signal until `online` is set. */
export async function openCab(company = {}) {
  const clock = new FakeClock();
  const storage = new MemoryStorage();
  const write = storage.setMany.bind(storage);
  storage.setMany = rows =>
    cab.diskFull ? Promise.reject(new Error('Disk full')) : write(rows);

  const watchers = new Set();
  const onForeground = new Set();
  const join = listeners => listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const alarms = new Map();
  const device = {
    clock,
    log: createRecentLog(clock),
    location: {watch: join(watchers)},
    lifecycle: {subscribe: join(onForeground)},
    permissions: {isGranted: async () => cab.locationGranted},
    backgroundService: {
      start: async ({title}) => (cab.service = title),
      stop: async () => (cab.service = null),
    },
    notifications: {
      cancel: async id => killed || alarms.get(id)?.(),
      async schedule({id, title}, at) {
        alarms.get(id)?.();
        alarms.set(
          id,
          clock.schedule(Math.max(0, at - clock.now()), () =>
            cab.tray.push(title),
          ),
        );
      },
    },
  };

  const userId = newId();
  let me = {
    profile: {id: userId, role: 'driver'},
    company: {timezone: 'UTC'},
    workRule: DEFAULT_WORK_RULE,
    standardChanges: [],
    sites: [],
    ...company,
  };
  let killed = false;

  async function start() {
    const outbox = await Outbox.open({
      userId,
      storage,
      clock,
      log: device.log,
      newId,
      transport: {
        post: async ({id}) =>
          cab.online
            ? {status: 200, body: JSON.stringify({id, status: 'stored'})}
            : Promise.reject(new Error('No signal')),
      },
    });
    const store = await openStore(outbox);
    store.dispatch(profileLoaded(me));
    const record = tap => outbox.record(tap);
    Object.assign(cab, {
      outbox,
      store,
      stop: driverServices({device, outbox, store, record}),
    });
    await clock.advance();
  }

  const cab = {
    clock,
    watchers,
    tray: [],
    service: null,
    online: false,
    diskFull: false,
    locationGranted: true,
    async tap(...taps) {
      for (const tap of taps) {
        await cab.outbox.record(tap);
      }
      await clock.advance();
    },
    /** One fix every 30 s. */
    async passBy(...places) {
      for (const {lat, lng} of places) {
        watchers.forEach(onFix =>
          onFix({lat, lng, accuracyM: 10, at: clock.now()}),
        );
        await clock.advance(30_000);
      }
    },
    changeCompany(change) {
      me = {...me, ...change};
      cab.store.dispatch(profileLoaded(me));
      return clock.advance();
    },
    toForeground() {
      onForeground.forEach(listener => listener(true));
      return clock.advance();
    },
    /** The phone keeps its alarms when the app is killed. */
    async restart(deadMs = 0) {
      killed = true;
      cab.stop();
      await cab.outbox.close();
      await clock.advance(deadMs);
      killed = false;
      await start();
    },
  };
  await start();
  return cab;
}
