function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}\s]/gu, '')
    .toLowerCase();
}

/** Whether `text` holds every word typed, whatever their order, case, accents or punctuation. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = fold(text);
  return search.split(/\s+/).every(word => folded.includes(fold(word)));
}
