/// <reference path="./punycode.d.ts" />
import punycode from 'punycode.js';
import {z} from 'zod';

const DOMAIN_LETTERS = /[\p{L}\p{M}](?!.*@)/gu;

/** Mail programs may show `müller.example` as `xn--mller-kva.example`, and both name one account. */
export function withReadableDomain(email: string): string {
  try {
    const readable = punycode.toUnicode(email);
    return punycode.toASCII(readable) === email ? readable : email;
  } catch {
    // It only began like an encoded name.
    return email;
  }
}

export const emailField = z
  .string()
  .overwrite(typed => typed.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254, {error: 'Use at most 254 characters', abort: true})
  .overwrite(withReadableDomain)
  .refine(
    // A domain's letters may be of any script. Few mail servers take them before the @.
    email => z.regexes.email.test(email.replace(DOMAIN_LETTERS, 'a')),
    'Enter an e-mail address, like ana@example.com',
  );
