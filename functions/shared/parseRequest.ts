import { HttpsError } from 'firebase-functions/https';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

/** Validates callable input without type coercion; throws `invalid-argument` naming the field. */
export function parseRequest<S extends AnyObjectSchema>(schema: S, data: unknown): InferType<S> {
  try {
    return schema.validateSync(data ?? {}, { strict: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const field = error.path || 'data';
    // yup's type error echoes the rejected value, which can be a photo or a coordinate.
    const message = error.type === 'typeError' ? `${field} has an invalid type` : error.message;
    throw new HttpsError('invalid-argument', message, { field });
  }
}
