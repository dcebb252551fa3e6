import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readReason, readRefused} from './readRefused';

const read = (sent: unknown) =>
  readRefused(JSON.stringify(sent), time => `at ${time.slice(11, 16)}`);

test('a refused checklist reads as its questions and answers, without ids', () => {
  const answers = [
    {key: 'a', label: 'Lights work', kind: 'yes_no', value: false},
    {key: 'b', label: 'Pallets', kind: 'number', value: 0},
    {key: 'c', label: 'Load', kind: 'photo', value: randomUUID()},
    {key: 'd', label: 'Remarks', kind: 'text', value: null},
  ];
  const payload = {
    journeyId: randomUUID(),
    at: '2026-03-02T07:00:00Z',
    answers,
  };

  expect(read({kind: 'checklist', payload})).toEqual({
    title: 'Checklist',
    facts: [
      {label: 'Time', value: 'at 07:00'},
      {label: 'Lights work', value: 'No'},
      {label: 'Pallets', value: '0'},
      {label: 'Load', value: 'Yes'},
    ],
  });
});

test('what is no item is shown as it came', () => {
  expect(readRefused('{"kind": "trip_e', String)).toEqual({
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
