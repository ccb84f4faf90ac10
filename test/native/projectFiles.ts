import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/node/projectRoot';

// Every `file` and `directory` below is relative to the project root.

export function hasFile(file) {
  return existsSync(path.join(PROJECT_ROOT, file));
}

export function readText(file) {
  return readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
}

export function readJson(file) {
  return JSON.parse(readText(file));
}

/** Throws on malformed XML. Attributes lose their namespace prefix, and elements are arrays. */
export function readXml(file) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(file), true);
}

export function listFiles(directory) {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .map(name => path.posix.join(directory, ...name.split(path.sep)))
    .filter(file => statSync(path.join(PROJECT_ROOT, file)).isFile());
}

/** Reads the IHDR chunk. Colour type 2 is RGB without alpha. */
export function readPngHeader(file) {
  const bytes = readFileSync(path.join(PROJECT_ROOT, file));
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}
