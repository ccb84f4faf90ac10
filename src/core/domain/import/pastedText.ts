import * as v from 'valibot';
import { replaceExtendedKeys } from './extendedKeyText';

const jsonStringSchema = v.pipe(v.string(), v.parseJson(), v.string());
/** The ">" marks of a quoted mail or chat message. */
const REPLY_PREFIX = /^(?:> ?)+/;

/** Removes byte order marks, soft hyphens, and zero-width and direction characters. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Undoes what editors, mail and chat apps do to text. Lines come back trimmed and non-empty. */
export function normalizePastedText(text: string): string {
  const visibleText = removeInvisibleCharacters(text);
  // An export that was copied from a JSON field has its line breaks and quotes escaped.
  const jsonString = v.safeParse(jsonStringSchema, visibleText);
  const lines = (jsonString.success ? jsonString.output : visibleText)
    .replace(/[‘’‛′ʼ´]/g, "'")
    .split(/[\r\n\u0085\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line !== '');
  // One ">" alone can be the end of a wrapped "<0;1>".
  const isReply = lines.every(line => REPLY_PREFIX.test(line));
  const contentLines = isReply ? lines.map(line => line.replace(REPLY_PREFIX, '')) : lines;
  // A closing quote would read as a hardened mark.
  const unquotedText = contentLines
    .filter(line => line !== '')
    .join('\n')
    .replace(/^'([^]*)'$/, '$1');
  const joinedText = replaceExtendedKeys(unquotedText, key => key);
  // Next to straight quotes, typographic ones are the content of a JSON string.
  return joinedText.includes('"') ? joinedText : joinedText.replace(/[“”„]/g, '"');
}

/**
 * Removes the lines that start with "#" or "//", except a checksum on a line of its own. When no key
 * would remain, the "#" began a label or the line breaks were lost, and nothing is removed.
 */
function removeCommentLines(normalizedText: string): string {
  const text = normalizedText.replace(/^(?:#(?![02-9ac-hj-np-z]{8}$)|\/\/).*$/gm, '');
  return /\w{26}/.test(text) ? text : normalizedText;
}

/** Removes comments, and the escapes that Markdown, JSON and HTML add to a descriptor. */
export function removeMarkup(normalizedText: string): string {
  return removeCommentLines(normalizedText)
    .replace(/\\(?=[/*[\]<>#_])/g, '')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/(\/\d{1,10})`(?=[/\]])/g, "$1'");
}
