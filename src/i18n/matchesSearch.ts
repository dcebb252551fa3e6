import {foldText, holdsWords} from '@dayhaul/core';

/** Whether `text` holds every word typed, whatever their order, case, accents or punctuation. */
export function matchesSearch(text: string, search: string): boolean {
  return holdsWords(search)(foldText(text));
}
