import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoGroups } from '../../../shared/format/identifier';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { Text } from '../../components/base/Text';
import { useTheme } from '../../hooks/useTheme';

interface FingerprintProps {
  readonly label: string;
  readonly sha256: string;
  readonly isMuted?: boolean;
}

/** A SHA-256 in a grid of four by four groups, in upper case as OpenSSL prints it. */
export function Fingerprint({ label, sha256, isMuted = false }: FingerprintProps): ReactElement {
  const { colors } = useTheme();
  const groups = splitIntoGroups(sha256.toUpperCase());
  return (
    <View accessible accessibilityLabel={`${label}: ${groups.join(' ')}`} style={styles.block}>
      <Text variant="label">{label}</Text>
      <View style={[styles.grid, { backgroundColor: colors.surfaceElevated }]}>
        {groups.map((group, groupIndex) => (
          <Text
            key={groupIndex}
            variant="mono"
            align="center"
            tone={isMuted ? 'secondary' : 'primary'}
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md, borderRadius: RADIUS.input },
  group: { minWidth: '24%', flexGrow: 1, lineHeight: 22 },
});
