import {expect, test} from 'vitest';
import {ANA} from '../fakes/ids';
import {otherWork, START_DAY} from '../fakes/taps';
import {Rig} from './rig';

const LATER = {cab: 'left', payload: {tachograph: {mode: 'work'}}};

function storedOn({phone: {storage}}: Rig, id: string) {
  const [key] = storage.keysWith('/r/', id);
  return {key, item: JSON.parse(storage.rows.get(key))};
}

test('fields that a later release saved are sent, outlast a rewrite, and reach a second phone', async () => {
  const rig = await Rig.signedIn();
  const [, id] = await rig.record(START_DAY, otherWork('At the doctor'));
  const {key, item} = storedOn(rig, id);
  const payload = {...item.payload, ...LATER.payload};
  rig.phone.storage.rows.set(key, JSON.stringify({...item, ...LATER, payload}));

  await rig.restart();
  await rig.record({type: 'delete_note', eventId: id});
  await rig.reconnect();

  expect(storedOn(rig, id).item).toMatchObject(LATER);
  expect(rig.server.itemsOf(ANA)[1]).toMatchObject(LATER);
  expect(storedOn(await rig.anotherPhone(), id).item).toMatchObject(LATER);
});
