import unhomoglyph from 'unhomoglyph';
import {plainDigits} from './numbers';

const ACCENTS_AND_SEPARATORS = /[\p{M}\p{P}\p{Sm}\p{Sk}\s]/gu;

/** The library tries thousands of letters in turn, too slow for a whole list at each keystroke. */
const latinLetters = new Map<string, string>();

function latinLookAlike(capital: string): string {
  let latin = latinLetters.get(capital);
  if (latin === undefined) {
    // It writes every upright stroke, such as a Greek iota, as a small L.
    latin = unhomoglyph(capital)
      .replaceAll('l', 'I')
      .replace(ACCENTS_AND_SEPARATORS, '');
    latinLetters.set(capital, latin);
  }
  return latin;
}

/** For comparing: no case, accents or separators, and a Latin letter for each that looks like one. */
export function foldText(text: string): string {
  // Through lower case, or a capital ẞ would not become SS.
  return plainDigits(text)
    .toLowerCase()
    .toUpperCase()
    .normalize('NFKD')
    .replace(ACCENTS_AND_SEPARATORS, '')
    .replace(/(?![A-Z])\p{Lu}/gu, latinLookAlike);
}

/** Tests whether a folded text holds every word of a search, in any order. */
export function holdsWords(search: string): (folded: string) => boolean {
  const words = search.split(/\s+/).map(foldText);
  return folded => words.every(word => folded.includes(word));
}
