export function replaceContents<Value>(
  map: Map<string, Value>,
  contents: ReadonlyMap<string, Value>,
): void {
  map.clear();
  contents.forEach((value, key) => map.set(key, value));
}
