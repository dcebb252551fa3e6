export function numberedId(number: number): string {
  // Scrambled, so that ids do not sort in the order made.
  const scrambled = (number * 2654435761) % 2 ** 32;
  const head = scrambled.toString(16).padStart(8, '0');
  return `${head}-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const ANA = numberedId(1);
export const BEN = numberedId(2);
export const SITE = numberedId(3);
export const TEMPLATE = numberedId(4);
export const COMPANY = numberedId(5);
/** The supervisor. */
export const SAM = numberedId(6);

/** The same ids in every run. */
export function idMaker(first = 100): () => string {
  let next = first;
  return () => numberedId(next++);
}
