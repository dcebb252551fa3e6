import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {timelineOn} from '..';
import {hoursContext, logbook, monday} from '../../test/days';

const METRE = 1 / 111_195;
const north = metres => ({lat: 52 + metres * METRE, lng: 13});
const [yard, dock, farm] = [0, 150, 24_000].map(metres => ({
  id: randomUUID(),
  radiusM: 100,
  ...north(metres),
}));

function shift() {
  const book = logbook().at(monday('06:00'), 'start');
  const tap = (source: string) => (time, step, site, position?) =>
    book.tap(
      monday(time),
      {
        type: 'visit',
        siteId: site.id,
        step,
        source,
        circles: [yard, dock, farm],
      },
      {lastFix: position && {...position, accuracyM: 20, at: monday(time)}},
    );
  const names = {sites: [], vehicles: [], templates: []};
  const rows = () =>
    timelineOn('2026-03-02', book.journeys(), {
      ...hoursContext(),
      names,
      flags: {},
    }).filter(entry => entry.visit);
  return {book, byGps: tap('geofence'), byHand: tap('manual'), rows};
}

test('visits that GPS ended and began again within 5 minutes are one stay', () => {
  const {byGps, byHand, rows} = shift();
  byGps('08:00', 'arrived', yard);
  byGps('08:20', 'left', yard);
  byGps('08:25', 'arrived', yard);
  expect(rows()).toMatchObject([{visit: {leftAt: null}}]);
  byGps('09:00', 'left', yard);
  byGps('09:06', 'arrived', yard);
  byHand('09:30', 'left', yard);
  byGps('09:31', 'arrived', yard);

  expect(rows().map(row => [row.durationMin, row.recordIds.length])).toEqual([
    [60, 4],
    [24, 2],
    [null, 1],
  ]);
  expect(rows()[1].visit).toMatchObject({
    source: 'geofence',
    leftSource: 'manual',
  });
});

test('"Arrived" ends the visit to a distant site, and not to one that overlaps', () => {
  const {book, byHand} = shift();
  const onSite = () => book.day().openVisits.map(({siteId}) => siteId);
  byHand('08:00', 'arrived', yard);
  byHand('08:10', 'arrived', dock);
  expect(onSite()).toEqual([yard.id, dock.id]);
  byHand('09:00', 'arrived', farm);
  expect(onSite()).toEqual([farm.id]);
});

test('"Arrived" says how far from the site it was tapped, unless the phone may have been there', () => {
  const {byHand, rows} = shift();
  byHand('08:00', 'arrived', yard, north(115));
  byHand('08:10', 'arrived', farm, north(0));
  expect(rows().map(row => row.visit.awayM)).toEqual([undefined, 24_000]);
});

test('a late end cuts a visit short, and later visits do not count', () => {
  const {book, byGps, rows} = shift();
  byGps('17:30', 'arrived', yard);
  byGps('19:00', 'left', yard);
  byGps('20:00', 'arrived', farm);
  byGps('20:30', 'left', farm);
  book.tap(monday('06:00', 1), {type: 'end_day_earlier', at: monday('18:00')});
  expect(rows().map(row => [row.durationMin, row.afterEnd])).toEqual([
    [30, undefined],
    [null, true],
  ]);
  expect(rows().map(row => row.visit.leftSource)).toEqual([
    'manual',
    'geofence',
  ]);
});
