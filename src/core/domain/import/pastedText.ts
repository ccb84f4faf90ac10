import { replaceExtendedKeys } from './extendedKeyText';

/** Removes byte order marks, soft hyphens, and zero-width and direction characters. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Undoes what editors, mail and chat apps do to text. Lines come back trimmed and non-empty. */
export function normalizePastedText(text: string): string {
  const lines = removeInvisibleCharacters(text)
    .replace(/[‘’‛′ʼ´]/g, "'")
    .split(/[\r\n\u0085\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line !== '');
  // A closing quote would read as a hardened mark.
  const unquotedText = lines.join('\n').replace(/^'([^]*)'$/, '$1');
  const joinedText = replaceExtendedKeys(unquotedText, key => key);
  // Next to straight quotes, typographic ones are the content of a JSON string.
  return joinedText.includes('"') ? joinedText : joinedText.replace(/[“”„]/g, '"');
}

/**
 * Removes the lines that start with "#" or "//", except a checksum on a line of its own. When no key
 * would remain, the "#" began a label or the line breaks were lost, and nothing is removed.
 */
export function removeCommentLines(normalizedText: string): string {
  const text = normalizedText.replace(/^(?:#(?![02-9ac-hj-np-z]{8}$)|\/\/).*$/gm, '');
  return /\w{26}/.test(text) ? text : normalizedText;
}
