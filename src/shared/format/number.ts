/** Formats a non-negative integer with comma separators: "800,010". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 wallet" or "1,200 wallets". Pass `plural` when it is not `singular` plus "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
