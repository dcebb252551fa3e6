import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {hoursContext, logbook, monday} from '../../test/days';
import {asSkipped, dueChecklists, timelineOn} from '..';

test('a checklist is due once a day, or again after each trip, until it is filled in', () => {
  const morning = {id: randomUUID(), moment: 'start_day'};
  const afterTrip = {id: randomUUID(), moment: 'end_trip'};
  const time = monday('06:00');
  const book = logbook().at(time, 'start');
  const due = () =>
    dueChecklists(book.day(), [morning, afterTrip]).map(each => each.template);
  const fill = ({id}) =>
    book.tap(time, {
      type: 'checklist',
      journeyId: book.day().journeyId,
      templateId: id,
      answers: [],
    });

  expect(due()).toEqual([morning]);
  fill(morning);
  for (const endOdometer of [1100, 1200]) {
    book.at(time, 'driving');
    expect(due()).toEqual([]);
    book.tap(time, {type: 'end_trip', endOdometer});
    expect(due()).toEqual([afterTrip]);
    fill(afterTrip);
  }
});

test('one left open stays due past the next trip, and reads as skipped if the day ends without it', () => {
  const cargo = {id: randomUUID(), name: 'Cargo', moment: 'end_trip'};
  const addedLater = {id: randomUUID(), name: 'Seals', moment: 'end_trip'};
  const book = logbook().at(monday('06:00'), 'start');
  const due = () => dueChecklists(book.day(), [cargo, addedLater]);
  const [first, second] = ['08:00', '10:00'].map(time => {
    book.at(monday(time), 'driving');
    const tap = {type: 'end_trip', endOdometer: 1100, templateIds: [cargo.id]};
    return book.tap(monday(time), tap)[0].payload;
  });
  const {journeyId, tripId} = second;
  book.tap(monday('10:01'), {
    type: 'checklist',
    journeyId,
    tripId,
    templateId: cargo.id,
    answers: [],
  });
  // What was submitted stands when its trip end is undone and made again.
  book.tap(monday('10:02'), {
    type: 'undo',
    recordId: book.day().lastTap.recordIds[0],
  });
  book.tap(monday('10:03'), {type: 'end_trip', endOdometer: 1200});
  expect(due()).toEqual([
    {template: cargo, occasionId: first.tripId, at: monday('08:00')},
    {template: addedLater, occasionId: tripId, at: monday('10:03')},
  ]);

  book.tap(monday('11:00'), {type: 'end_day', skipped: due().map(asSkipped)});
  const entries = timelineOn('2026-03-02', book.journeys(), {
    ...hoursContext(),
    names: {vehicles: [], sites: [], templates: [cargo]},
    flags: {},
  });
  expect(
    entries.flatMap(({at, checklist}) =>
      checklist ? [[at.slice(11, 16), checklist.name, checklist.skipped]] : [],
    ),
  ).toEqual([
    ['08:00', 'Cargo', true],
    ['10:01', 'Cargo', undefined],
    ['10:03', 'Seals', true],
  ]);
});
