import {z} from 'zod';

const ARABIC_ZEROS = [0x660, 0x6f0];

/** Brings what keyboards and clipboards produce down to ASCII digits and signs. */
export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => {
      const code = digit.charCodeAt(0);
      return String(code - ARABIC_ZEROS[Number(code >= ARABIC_ZEROS[1])]);
    })
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2019\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .trim();
}

/** A whole number, bare or in groups of three, with its unit's symbol if the user likes. */
export function typedWholeNumber(
  symbol: string,
  problem: string,
): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(typed =>
      plainDigits(typed).replace(new RegExp(`\\s*${symbol}$`, 'i'), ''),
    )
    .regex(/^(\d+|[1-9]\d{0,2}([ ,.'])\d{3}(\2\d{3})*)$/, problem)
    .transform(digits => Number(digits.replace(/\D/g, '')));
}

const MAX_DIGITS = 15;
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^([+-]?\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([+-]?[1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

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
  // Adding zero turns "-0" into 0.
  return (
    Number(`${match[1].replace(/[^\d-]/g, '')}.${match.at(-1) || '0'}`) + 0
  );
});
