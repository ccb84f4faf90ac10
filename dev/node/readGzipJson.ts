import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** `Content` states what the file holds; nothing checks it at run time. */
export function readGzipJson<Content>(path: string): Content {
  return JSON.parse(gunzipSync(readFileSync(path)).toString('utf8')) as Content;
}
