import * as v from 'valibot';
import { AppError } from '../../errors/AppError';
import type { ExportedWallet } from '../exportedWallet';

export type JsonObject = Readonly<Record<string, unknown>>;

/** Returns no wallet when `json` is in another format. */
export type JsonParser = (json: JsonObject) => ExportedWallet[];

/** For a field that does not affect addresses: any value other than a string counts as absent. */
export const optionalText = v.fallback(v.optional(v.string()), undefined);
export const optionalCount = v.fallback(v.optional(v.pipe(v.number(), v.integer())), undefined);

/** Validates an export whose format is already recognized. Valibot's messages quote the input. */
export function parseFields<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    throw new AppError('export_incomplete', 'a required JSON field is missing or has a wrong type');
  }
  return result.output;
}
