/** Removes accents and width variants. Kana and Hangul stay composed. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}
