import { z } from 'zod';

/** An identifier that is safe as one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Returns the schema of one trimmed line of text. Each run of whitespace becomes one space. */
export function createLineSchema(maxLength) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .max(maxLength);
}
