import {expect, test} from 'vitest';
import {distanceM, OUTSIDE_ALL, sitesFor, sitesToVisit, trackFix} from '.';

const METRE = 1 / 111_195;
const yard = {id: 'yard', lat: 52, lng: 13, radiusM: 100};

/** Each fix is metres north of the yard, with an accuracy; its time is its place in the list. */
function drive(fixes, sites = [yard], visiting = []) {
  let state = OUTSIDE_ALL;
  return fixes.flatMap((fix, at) => {
    const [north, accuracyM = 10] = [fix].flat();
    const result = trackFix(
      state,
      {lat: 52 + north * METRE, lng: 13, accuracyM, at},
      sites,
      visiting,
    );
    // As after a restart, the next fix sees only what can be stored.
    state = JSON.parse(JSON.stringify(result.state));
    return result.crossings.map(
      crossing => `${crossing.step} ${crossing.siteId} at ${crossing.at}`,
    );
  });
}

test('two fixes inside arrive and two outside leave, at the first of each pair', () => {
  expect(drive([500, 90, 50, 0, 110, 0, 110, 300])).toEqual([
    'arrived yard at 1',
    'left yard at 6',
  ]);
});

test.each([
  ['left', 0, 110],
  ['arrived', 500, 90],
])(
  'it has %s at the second fix of a pair that is over 5 minutes apart',
  (step, before, after) => {
    let state = {inside: before === 0 ? ['yard'] : [], unconfirmed: []};
    const fix = at => ({lat: 52 + after * METRE, lng: 13, accuracyM: 10, at});
    ({state} = trackFix(state, fix(0), [yard]));
    expect(
      [300_000, 300_001].map(at => trackFix(state, fix(at), [yard]).crossings),
    ).toEqual([
      [{siteId: 'yard', step, at: 0}],
      [{siteId: 'yard', step, at: 300_001}],
    ]);
  },
);

test('passing with one fix inside is no visit', () => {
  expect(drive([300, 0, -300, 0, 300])).toEqual([]);
});

test('a poor fix neither counts nor breaks a pair', () => {
  expect(
    drive([0, [3000, 5000], [0, 100], [3000, 5000], [3000, 101], 0, 0]),
  ).toEqual(['arrived yard at 0']);
});

test('overlapping sites each have their own visit', () => {
  const dock = {...yard, id: 'dock', lat: 52 + 120 * METRE};
  expect(drive([0, 60, 60, 200, 200], [yard, dock])).toEqual([
    'arrived yard at 0',
    'arrived dock at 1',
    'left yard at 3',
  ]);
});

test('a visit opened by hand lasts through a wait at the gate, and ends on driving off', () => {
  expect(drive([300, 300, 300, 700, 1200], [yard], ['yard'])).toEqual([
    'left yard at 3',
  ]);
});

test('one fix reported twice is not a pair', () => {
  const fix = {...yard, accuracyM: 5, at: 1};
  expect(
    trackFix(trackFix(OUTSIDE_ALL, fix, [yard]).state, fix, [yard]).crossings,
  ).toEqual([]);
});

test('distance is right across the date line', () => {
  expect(
    distanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995}),
  ).toBeCloseTo(111, 0);
});

test("a driver's list holds shared sites and their own assignments for the date", () => {
  const sites = [
    {id: 'shared', forEveryone: true, assignments: []},
    {id: 'daily', assignments: [{driverId: 'ana', date: null}]},
    {id: 'today', assignments: [{driverId: 'ana', date: '2026-03-02'}]},
    {id: 'tomorrow', assignments: [{driverId: 'ana', date: '2026-03-03'}]},
    {id: 'theirs', assignments: [{driverId: 'ben'}]},
  ];
  expect(sitesFor('ana', '2026-03-02', sites).map(site => site.id)).toEqual([
    'shared',
    'daily',
    'today',
  ]);
});

test("a night shift keeps its first date's sites after midnight in the company's timezone", () => {
  const sites = ['2026-03-02', '2026-03-03'].map(date => ({
    assignments: [{driverId: 'ana', date}],
  }));
  const me = {
    profile: {id: 'ana'},
    company: {timezone: 'Europe/Berlin'},
    sites,
  };
  const now = Date.parse('2026-03-02T23:30Z');
  expect(
    sitesToVisit(me, {startedAt: Date.parse('2026-03-02T21:00Z')}, now),
  ).toEqual(sites);
  expect(sitesToVisit(me, null, now)).toEqual([sites[1]]);
});
