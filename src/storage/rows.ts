import {z} from 'zod';

const FORMAT_VERSION = 1;

/** The schema of a stored row: its fields beside the format version. */
export const versionedRow = z.object({v: z.literal(FORMAT_VERSION)});

export function encodeRow(fields: object): string {
  return JSON.stringify({v: FORMAT_VERSION, ...fields});
}

/** Undefined when the text is missing, is not JSON, or does not fit the schema. */
export function decode<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
