import {z} from 'zod';

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row, from its zero. */
function digitValue(digit: string): number {
  const code = Number(digit.codePointAt(0));
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero--;
  }
  return (code - zero) % 10;
}

/** Brings what keyboards and clipboards produce down to ASCII digits and signs. */
export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/(?!\d)\p{Nd}/gu, digit => String(digitValue(digit)))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .trim();
}

const UNGROUPED = /^([+-]?\d*)(?:[.,](\d*))?$/;
/** In threes, or as in India in twos before the last three. */
const GROUPED =
  /^([+-]?(?!0\D)\d{1,3}([ ,.'])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d+))?$/;

/** The number in a match of either pattern. */
function toNumber(match: RegExpExecArray): number {
  // Adding zero turns "-0" into 0.
  return (
    Number(`${match[1].replace(/[^\d-]/g, '')}.${match.at(-1) || '0'}`) + 0
  );
}

/** A whole number, bare or in groups, with its unit's symbol if the user likes. */
export function typedWholeNumber(
  symbol: string,
  problem: string,
): z.ZodType<number, string> {
  const unit = new RegExp(`${symbol}s?\\.?$`, 'i');
  return z.string().transform((typed, context) => {
    const text = plainDigits(typed).replace(unit, '').trim();
    const match =
      /^\d/.test(text) && (GROUPED.exec(text) ?? UNGROUPED.exec(text));
    if (!match || !Number.isInteger(toNumber(match))) {
      context.addIssue(problem);
      return z.NEVER;
    }
    return toNumber(match);
  });
}

const MAX_DIGITS = 15;
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** A number with a decimal point or comma. Where the mark could be either, it asks. */
export const typedDecimal = z.string().transform((typed, context) => {
  const text = plainDigits(typed).replace(/^([+-])\s+/, '$1');
  if (AMBIGUOUS.test(text)) {
    const whole = text.replace(/[.,]/, '');
    const fraction = String(Number(text.replace(',', '.')));
    const unmistakable = AMBIGUOUS.test(fraction) ? `${fraction}0` : fraction;
    context.addIssue(
      `${text} could mean ${whole} or ${fraction}. Type ${whole} or ${unmistakable}`,
    );
    return z.NEVER;
  }
  const match = UNGROUPED.exec(text) ?? GROUPED.exec(text);
  const digitCount = text.replace(/\D/g, '').length;
  if (!match || digitCount === 0 || digitCount > MAX_DIGITS) {
    context.addIssue(
      digitCount > MAX_DIGITS
        ? `Use at most ${MAX_DIGITS} digits`
        : 'Enter a number, like 7.5 or -18',
    );
    return z.NEVER;
  }
  return toNumber(match);
});
