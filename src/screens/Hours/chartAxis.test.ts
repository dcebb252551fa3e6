import {expect, test} from 'vitest';
import {axisUpTo} from './chartAxis';

test.each([
  [0.1, 1, 1],
  [9, 2, 5],
  [10.5, 5, 3],
  [33, 10, 4],
  [107, 50, 3],
])('%d hours get steps of %i, %i of them', (hours, stepValue, noOfSections) => {
  expect(axisUpTo(hours)).toEqual({stepValue, noOfSections});
});
