import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readReason, readRefused} from './readRefused';

const [PHOTO, SITE, TEMPLATE, TRUCK] = Array.from({length: 4}, () =>
  randomUUID(),
);
const NAMES = {
  sites: [{id: SITE, name: 'North Dock', lat: 0, lng: 0, radiusM: 100}],
  templates: [{id: TEMPLATE, name: 'Walk-round'}],
  vehicles: [{id: TRUCK, plate: 'ABC-1D23'}],
};

const read = (sent: unknown) =>
  readRefused(JSON.stringify(sent), NAMES, time => `at ${time.slice(11, 16)}`);

test('a refused checklist reads as its name, questions, answers and photos', () => {
  const answers = [
    {key: 'a', label: 'Lights work', kind: 'yes_no', value: false},
    {key: 'b', label: 'Pallets', kind: 'number', value: 0},
    {key: 'c', label: 'Load', kind: 'photo', value: PHOTO},
    {key: 'd', label: 'Remarks', kind: 'text', value: null},
  ];
  const payload = {
    journeyId: randomUUID(),
    templateId: TEMPLATE,
    at: '2026-03-02T07:00:00Z',
    answers,
  };

  expect(read({kind: 'checklist', payload})).toEqual({
    title: 'Checklist',
    facts: [
      {label: 'Name', value: 'Walk-round'},
      {label: 'Time', value: 'at 07:00'},
      {label: 'Lights work', value: 'No'},
      {label: 'Pallets', value: '0'},
      {label: 'Load', value: PHOTO, isPhoto: true},
    ],
  });
});

test.each([
  [
    'visit',
    {siteId: SITE, visitId: PHOTO, step: 'arrived'},
    {Site: 'North Dock', Action: 'Arrived'},
  ],
  ['visit', {siteId: TRUCK}, {Site: 'Unknown'}],
  ['event', {bind: {method: 'qr', vehicleId: TRUCK}}, {Vehicle: 'ABC-1D23'}],
  [
    'message',
    {body: 'x'.repeat(9000), photoId: PHOTO},
    {Text: 'x'.repeat(9000), Photo: PHOTO},
  ],
])('a refused %s shows all that was entered', (kind, payload, shown) => {
  const {facts} = read({kind, payload});
  expect(facts.map(({label, value}) => [label, value])).toEqual(
    Object.entries(shown),
  );
});

test('what is no item is shown as it came', () => {
  expect(readRefused('{"kind": "trip_e', NAMES, String)).toEqual({
    title: 'Unreadable record',
    facts: [{label: 'Content', value: '{"kind": "trip_e'}],
  });
});

test('whatever a phone sent gives a bounded list of texts', () => {
  const awkward = {constructor: {toString: 1}, type: 'constructor', at: 'noon'};
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (kind, payload) => {
      const {title, facts} = read({kind, payload});
      const texts = [title, ...facts.flatMap(Object.values)];
      expect(texts.every(text => typeof text === 'string')).toBe(true);
      expect(facts.length).toBeLessThanOrEqual(100);
    }),
    {
      examples: [
        ['constructor', awkward],
        ['event', {list: Array(5000).fill([1, 2])}],
      ],
    },
  );
});

test('a reason names fields as the card does', () => {
  expect(
    readReason('payload.bind.plate: Enter the plate; payload.at: Too late'),
  ).toBe('Plate: Enter the plate; Time: Too late');
});
