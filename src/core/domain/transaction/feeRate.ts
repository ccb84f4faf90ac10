/** Returns sat/vB. */
export function computeFeeRate(feeSats: number, vsize: number): number {
  return feeSats / vsize;
}
