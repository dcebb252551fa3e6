import {z} from 'zod';
import {LIMITS, storableText} from './fields';

/** Keeps the fields of a later release. Its type leaves them out, so that no code relies on one. */
export function openObject<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

/** Deep nesting would overflow the stack, here and in PostgreSQL. */
export function isShallow(
  value: unknown,
  levels: number = LIMITS.itemDepth,
): boolean {
  return (
    typeof value !== 'object' ||
    value === null ||
    (levels > 0 &&
      Object.values(value).every(inner => isShallow(inner, levels - 1)))
  );
}

/** The same JSON, with every text and every name in it made storable. `leftOut` names fields of its top level. */
export function storableJson(value: unknown, leftOut: string[] = []): unknown {
  if (typeof value === 'string') {
    return storableText(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(inner => storableJson(inner));
  }
  const storable: Record<string, unknown> = {};
  for (const [name, inner] of Object.entries(value)) {
    if (name !== '__proto__' && !leftOut.includes(name)) {
      // With its NUL merely dropped, an unchecked field could take a known one's name.
      const storableName = storableText(name.replaceAll('\0', '\ufffd'));
      storable[storableName] = storableJson(inner);
    }
  }
  return storable;
}
