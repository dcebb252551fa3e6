import {expect, test} from 'vitest';
import {numberedId} from '../fakes/ids';
import {openCab} from './cab';

test('a phone of a large fleet waits its turn before it asks what has changed', async () => {
  const vehicles = Array.from({length: 2000}, (_, n) => ({
    id: numberedId(1000 + n),
    plate: `B-DH ${n}`,
  }));
  const cab = await openCab({vehicles});
  const {clock, phone, server} = cab;
  cab.online = true;
  await clock.advance(60_000);
  const mealMin = () => phone.state.profile.me.workRule.mealMin;

  server.setup.workRule = {...server.setup.workRule, mealMin: 45};
  phone.session.socket.emit('company:changed', {about: 'setup'});
  await clock.advance(1_000);
  expect(mealMin()).toBe(60);
  await clock.advance(29_000);
  expect(mealMin()).toBe(45);
});
