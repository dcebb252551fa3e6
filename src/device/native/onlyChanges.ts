/** Wraps a listener so that it hears only values that differ from the last one. */
export function onlyChanges(
  listener: (value: boolean) => void,
  initial?: boolean,
): (value: boolean) => void {
  let last = initial;
  return value => {
    if (value !== last) {
      last = value;
      listener(value);
    }
  };
}
