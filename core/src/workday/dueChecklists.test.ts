import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {logbook, monday} from '../../test/days';
import {dueChecklists} from '..';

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
