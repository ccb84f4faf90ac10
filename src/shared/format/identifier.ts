const GROUP_LENGTH = 4;

export function elideMiddle(text: string, headLength: number, tailLength: number): string {
  return text.length <= headLength + tailLength + 1
    ? text
    : `${text.slice(0, headLength)}…${text.slice(-tailLength)}`;
}

/** Returns "bc1qcr8t…306fyu". */
export function elideAddress(address: string): string {
  return elideMiddle(address, 8, 6);
}

/** Returns "9a1be07c…c41d77e0". */
export function elideTxid(txid: string): string {
  return elideMiddle(txid, 8, 8);
}

/** Returns "9a1be07c…c41d77e0:1". */
export function elideOutpoint(txid: string, vout: number): string {
  return `${elideTxid(txid)}:${vout}`;
}

/** Splits an address into groups of four characters. The last group may be shorter. */
export function splitIntoGroups(address: string): string[] {
  return Array.from({ length: Math.ceil(address.length / GROUP_LENGTH) }, (_, groupIndex) =>
    address.slice(groupIndex * GROUP_LENGTH, (groupIndex + 1) * GROUP_LENGTH),
  );
}
