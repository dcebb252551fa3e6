const MOST_SECTIONS = 5;

/** An axis that reaches `hours` in round steps: 1, 2, 5, 10, 20 and so on. */
export function axisUpTo(hours: number): {
  stepValue: number;
  noOfSections: number;
} {
  const leastStep = Math.max(1, hours / MOST_SECTIONS);
  const decade = 10 ** Math.floor(Math.log10(leastStep));
  const multiple = [1, 2, 5].find(each => each * decade >= leastStep) ?? 10;
  const stepValue = multiple * decade;
  return {stepValue, noOfSections: Math.ceil(hours / stepValue)};
}
