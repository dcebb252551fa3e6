import {DAY_MS} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {selectOpenJourney} from '../../src/redux/selectors';
import {ANA} from '../fakes/ids';
import {DRIVE, END_DAY, END_TRIP, message} from '../fakes/taps';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

async function draft(name: string, photoId = rig.phone.takePhoto()) {
  const id = rig.phone.newId();
  await rig.phone.session.storedValues.write(`draft/${name}`, {
    id,
    values: {body: 'Half typed', photoId},
  });
  const kept = () => ({
    draft: rig.phone.storage.keysWith(`draft/${name}`).length > 0,
    photo: rig.phone.photoFiles.has(photoId),
  });
  return {id, photoId, kept};
}

async function passDays(days: number) {
  await rig.restart();
  rig.clock.jump(days * DAY_MS);
  await rig.restart();
}

test('a draft goes with its photo 30 days after it was last touched', async () => {
  const {photoId, kept} = await draft(`chat/${ANA}`);
  await passDays(29);
  await draft(`chat/${ANA}`, photoId);
  await passDays(29);
  expect(kept()).toEqual({draft: true, photo: true});
  await passDays(2);
  expect(kept()).toEqual({draft: false, photo: false});
});

test('the checklists of an open day and of each of its trips stay, however old', async () => {
  await rig.startDay();
  await rig.record(DRIVE);
  const tripId = selectOpenJourney(rig.phone.state).openTrip.id;
  await rig.record(END_TRIP, DRIVE, END_TRIP);
  const drafts = [
    await draft(`checklist/${rig.journeyId}/walkaround`),
    await draft(`checklist/${tripId}/load`),
  ];
  await passDays(100);
  drafts.forEach(({kept}) =>
    expect(kept()).toEqual({draft: true, photo: true}),
  );

  await rig.record(END_DAY);
  await passDays(31);
  drafts.forEach(({kept}) =>
    expect(kept()).toEqual({draft: false, photo: false}),
  );
});

test('a draft that was submitted leaves its photo to the record', async () => {
  const {id, photoId, kept} = await draft(`chat/${ANA}`);
  await rig.record({...message(ANA, 'Half typed'), id, photoId});
  await passDays(31);
  expect(kept()).toEqual({draft: false, photo: true});
});
