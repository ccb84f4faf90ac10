import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitIntoGroups } from '../../../shared/format/identifier';
import { Text } from './Text';
import { TextSpan } from './TextSpan';

interface GroupedAddressProps {
  readonly address: string;
  readonly isLarge?: boolean;
  readonly align?: 'left' | 'center';
}

/** A whole address in alternating groups of four, for comparing it with another screen. */
export function GroupedAddress({
  address,
  isLarge = false,
  align = 'left',
}: GroupedAddressProps): ReactElement {
  return (
    <Text
      variant="mono"
      align={align}
      accessibilityLabel={address}
      style={[styles.address, isLarge && styles.large]}
    >
      {splitIntoGroups(address).map((group, groupIndex) => (
        <TextSpan key={groupIndex} tone={groupIndex % 2 === 0 ? 'primary' : 'secondary'}>
          {groupIndex === 0 ? group : ` ${group}`}
        </TextSpan>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  address: { flexShrink: 1, lineHeight: 21 },
  large: { fontSize: 16, lineHeight: 26 },
});
