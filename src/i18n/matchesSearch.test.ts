import {expect, test} from 'vitest';
import {matchesSearch} from './matchesSearch';

const NAMES = [
  'Łukasz Nowak',
  'Søren Berg',
  'Jo Strauß',
  'Ayşe Yılmaz',
  'Иван Петров',
  'ليلى حداد',
  'ΚΑΕ-7234',
  'Pier 1',
  'Pier 2',
];

test.each([
  ['lukasz', 'Łukasz Nowak'],
  ['berg soren', 'Søren Berg'],
  ['strauss', 'Jo Strauß'],
  ['yilmaz', 'Ayşe Yılmaz'],
  ['петров', 'Иван Петров'],
  ['حداد', 'ليلى حداد'],
  ['kae7', 'ΚΑΕ-7234'],
  ['pier ١', 'Pier 1'],
])('%j finds %s alone', (search, name) => {
  expect(NAMES.filter(each => matchesSearch(each, search))).toEqual([name]);
});
