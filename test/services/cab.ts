import {onTestFinished} from 'vitest';
import {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
import {ANA} from '../fakes/ids';
import {FakePhone} from '../fakes/phone';
import {FakeServer} from '../fakes/server';
import {offline} from '../fakes/wire';

/** A signed-in driver with location granted, and no signal until `online` is set. */
export async function openCab(setup = {}) {
  const clock = new FakeClock();
  onTestFinished(driveGlobalTimers(clock));
  const server = new FakeServer(clock);
  let refreshing = false;
  const phone = new FakePhone(clock, call =>
    cab.online || (refreshing && call.route === 'http')
      ? server.answer(call)
      : offline(call),
  );
  phone.granted.add('location');
  phone.disk = (call, perform) =>
    cab.diskFull && call.action === 'write'
      ? Promise.reject(new Error('Disk full'))
      : perform();

  /** Lets the phone fetch its profile, and send nothing. */
  async function fetchSetup(change, prompt) {
    server.setup = {...server.setup, ...change};
    refreshing = true;
    await prompt();
    await clock.advance();
    refreshing = false;
  }

  const cab = {
    clock,
    phone,
    server,
    online: false,
    diskFull: false,
    get outbox() {
      return phone.session.outbox;
    },
    get store() {
      return phone.session.store;
    },
    get locationWatches() {
      return phone.system.listenerCount('fix');
    },
    get tray() {
      return phone.tray.map(({title}) => title);
    },
    get service() {
      return phone.service?.title ?? null;
    },
    async tap(...taps) {
      for (const tap of taps) {
        await phone.session.record(tap);
      }
      await clock.advance();
    },
    takeFix({lat, lng}) {
      phone.system.emit('fix', {lat, lng, accuracyM: 10, at: clock.now()});
    },
    /** One fix every 30 s. */
    async passBy(...places) {
      for (const place of places) {
        cab.takeFix(place);
        await clock.advance(30_000);
      }
    },
    changeCompany: change => fetchSetup(change, () => phone.session.refresh()),
    toForeground() {
      phone.setForeground(true);
      return clock.advance();
    },
    /** The phone keeps its alarms when the app is killed. */
    async restart(deadMs = 0) {
      phone.kill();
      await clock.advance(deadMs);
      await phone.start();
      await clock.advance();
    },
    expireSession() {
      server.revokeTokens();
      return cab.changeCompany({});
    },
  };
  await fetchSetup(setup, () => phone.signIn(server.issueToken(ANA)));
  return cab;
}
