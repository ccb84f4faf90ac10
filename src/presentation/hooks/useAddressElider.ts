import { useWindowDimensions } from 'react-native';
import { elideAddress, elideMiddle } from '../../shared/format/identifier';

/** Below this window width, in units of the text size, `elideAddress` and an amount do not fit. */
const COMPACT_WIDTH = 360;

/** Returns a function that shortens an address enough to share a line with an amount. */
export function useAddressElider(): (address: string) => string {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH ? address => elideMiddle(address, 6, 4) : elideAddress;
}
