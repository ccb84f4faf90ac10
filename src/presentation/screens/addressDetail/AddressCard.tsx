import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { Card } from '../../components/base/Card';
import { Divider } from '../../components/base/Divider';
import { GroupedAddress } from '../../components/base/GroupedAddress';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';

const QR_CODE_SIZE = 168;
/** Dark on light in both themes: some scanners cannot read an inverted code. */
const QR_CODE_COLORS = { color: '#000000', backgroundColor: '#FFFFFF' } as const;

export function AddressCard({ address }: { readonly address: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel="QR code of the address"
        style={styles.quietZone}
      >
        <QRCode value={address} size={QR_CODE_SIZE} {...QR_CODE_COLORS} />
      </View>
      <GroupedAddress address={address} isLarge align="center" />
      <Divider />
      <View style={styles.advice}>
        <Icon name="shield-check-outline" size={20} tone="secondary" />
        <Text variant="caption" tone="secondary" style={styles.adviceText}>
          Before you give out an address, check that your signing device shows the same one.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.screen, gap: SPACING.lg },
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.screen,
    borderRadius: RADIUS.card,
    backgroundColor: QR_CODE_COLORS.backgroundColor,
  },
  advice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  adviceText: { flex: 1 },
});
