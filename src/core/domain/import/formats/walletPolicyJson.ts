import * as v from 'valibot';
import { AppError } from '../../errors/AppError';
import { fillKeyPlaceholders } from '../descriptorTemplate';
import { withName, type ExportedWallet } from '../exportedWallet';
import { parseDescriptorText } from './descriptorText';
import { optionalText, parseFields, type JsonObject } from './jsonFormat';

const templateSchema = v.pipe(v.string(), v.regex(/^[a-z]{2,4}\(.*@\d/));
const keysSchema = v.pipe(v.array(v.pipe(v.string(), v.regex(/[a-z]pub/))), v.nonEmpty());
const nameSchema = v.object({ name: optionalText });

/** Reads a BIP-388 wallet policy. The BIP names no fields, so they are found by their values. */
export function parseWalletPolicyJson(json: JsonObject): ExportedWallet[] {
  const template = Object.values(json).find(value => v.is(templateSchema, value));
  if (template === undefined) {
    return [];
  }
  const keys = Object.values(json).find(value => v.is(keysSchema, value));
  if (keys === undefined) {
    throw new AppError('export_incomplete', 'wallet policy must have an array of keys');
  }
  const wallets = parseDescriptorText(fillKeyPlaceholders(template, keys));
  return withName(wallets, parseFields(nameSchema, json).name);
}
