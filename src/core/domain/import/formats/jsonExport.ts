import * as v from 'valibot';
import { AppError } from '../../errors/AppError';
import { parseEntries, parseFirstFormat, type ExportedWallet } from '../exportedWallet';
import { assertNestingDepth } from '../limits';
import { coreEntrySchema, parseBitcoinCoreListing } from './bitcoinCore';
import { parseCaravanJson } from './caravanJson';
import { parseColdcardJson } from './coldcardJson';
import { parseElectrumJson } from './electrumJson';
import { parseDescriptorJson, parseKeyJson } from './genericJson';
import type { JsonObject, JsonParser } from './jsonFormat';
import { parseLedgerLiveJson } from './ledgerLive';
import { parseWalletPolicyJson } from './walletPolicyJson';
import { parseWasabiJson } from './wasabiJson';

const OBJECT_START = /\{\s?"/g;
/** Outside an object, this is what remains of JSON whose beginning was not copied. */
const FIELD_NAME = /"\w{1,40}" ?: ?["{[\dtfn]/;

/** The formats that are recognized by their own fields. */
const NAMED_FORMAT_PARSERS: readonly JsonParser[] = [
  parseBitcoinCoreListing,
  parseColdcardJson,
  parseLedgerLiveJson,
  parseElectrumJson,
  parseWasabiJson,
  parseCaravanJson,
  parseWalletPolicyJson,
];

function createSyntaxError(): AppError {
  return new AppError('export_incomplete', 'JSON is truncated or has a syntax error');
}

/** Returns the index after the object that starts at `startIndex`. */
function findObjectEnd(text: string, startIndex: number): number {
  let depth = 0;
  let isInString = false;
  for (let index = startIndex; index < text.length; index++) {
    const character = text.charAt(index);
    if (character === '\\') {
      index++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString) {
      depth += Number('{['.includes(character)) - Number('}]'.includes(character));
      assertNestingDepth(depth);
      if (depth === 0) {
        return index + 1;
      }
    }
  }
  throw createSyntaxError();
}

function parseObject(text: string): JsonObject {
  try {
    // JSON needs no line break, and one inside a string comes from wrapping.
    return JSON.parse(text.replace(/\n/g, '')) as JsonObject;
  } catch {
    throw createSyntaxError();
  }
}

/** Returns the outermost objects, skipping a title, a code fence, an array or a command around them. */
function findObjects(text: string): JsonObject[] {
  const objects: JsonObject[] = [];
  const pattern = new RegExp(OBJECT_START);
  let endIndex = 0;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    if (FIELD_NAME.test(text.slice(endIndex, match.index + 1))) {
      throw createSyntaxError();
    }
    endIndex = findObjectEnd(text, match.index);
    objects.push(parseObject(text.slice(match.index, endIndex)));
    pattern.lastIndex = endIndex;
  }
  return objects;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Reads an export inside another object, such as the "result" of an RPC response. */
function parseNestedExports(json: JsonObject): ExportedWallet[] {
  return parseEntries(Object.values(json).filter(isJsonObject), child =>
    parseFirstFormat([...NAMED_FORMAT_PARSERS, parseNestedExports], child),
  );
}

function parseJsonObject(json: JsonObject): ExportedWallet[] {
  return parseFirstFormat(
    [...NAMED_FORMAT_PARSERS, parseDescriptorJson, parseNestedExports, parseKeyJson],
    json,
  );
}

/** Reads every JSON format. Returns no wallet when `text` has no JSON object with a key in it. */
export function parseJsonExport(text: string): ExportedWallet[] {
  const objects = findObjects(text);
  // The argument of `importdescriptors` is an array of the entries that `listdescriptors` returns.
  if (objects.every(json => v.is(coreEntrySchema, json))) {
    return parseBitcoinCoreListing({ descriptors: objects });
  }
  // Electrum appends JSON patches with the wallet's history to its file.
  return parseEntries(
    objects.filter(json => !('op' in json)),
    parseJsonObject,
  );
}
