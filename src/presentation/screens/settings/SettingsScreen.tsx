import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DisplayUnit } from '../../../core/domain/preferences';
import { APP_VERSION } from '../../../shared/appVersion';
import { HIDDEN_AMOUNT } from '../../../shared/format/amount';
import { SPACING } from '../../../shared/theme/layout';
import { DetailRow } from '../../components/base/DetailRow';
import { IconTile } from '../../components/base/IconTile';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { SegmentedControl, type SegmentOption } from '../../components/base/SegmentedControl';
import { SwitchRow } from '../../components/base/SwitchRow';
import { Text } from '../../components/base/Text';
import { WipeDialog } from '../../components/WipeDialog';
import { usePreferences } from '../../hooks/usePreferences';
import { useSource } from '../../hooks/useSource';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import type { ScreenProps } from '../../navigation/routes';
import { SOURCE_MODE_TEXTS } from '../../text/sourceTexts';
import { LockSwitchRow } from './LockSwitchRow';

const UNIT_OPTIONS: readonly SegmentOption<DisplayUnit>[] = [
  { value: 'btc', label: 'BTC' },
  { value: 'sats', label: 'sats' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const source = useSource();
  const [isWipeDialogVisible, setIsWipeDialogVisible] = useState(false);

  return (
    <Screen title="Settings">
      <Section title="Display" variant="label">
        <ListCard>
          <ListRow
            title="Unit"
            trailing={
              <SegmentedControl
                label="Unit"
                options={UNIT_OPTIONS}
                value={preferences.unit}
                onChange={unit => updatePreferences({ unit })}
                style={styles.unitControl}
              />
            }
          />
          <SwitchRow
            title="Hide balances"
            subtitle={`Show ${HIDDEN_AMOUNT} in place of every amount`}
            value={preferences.hideBalances}
            onChange={hideBalances => updatePreferences({ hideBalances })}
          />
        </ListCard>
      </Section>

      <Section title="Security" variant="label">
        <ListCard>
          <LockSwitchRow />
          <ListRow
            title="Blockchain source"
            subtitle={source === null ? 'Not chosen yet' : SOURCE_MODE_TEXTS[source.mode].title}
            showsChevron
            onPress={() => navigation.navigate('SourceSettings')}
          />
          <ListRow
            title="Is this my address?"
            subtitle="Check an address against your wallets"
            showsChevron
            onPress={() => navigation.navigate('AddressLookup')}
          />
        </ListCard>
      </Section>

      <ListCard>
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="high" />}
          title="Wipe all data"
          titleTone="high"
          subtitle="Removes wallets, notes and settings from this phone. Your coins are not affected."
          onPress={() => setIsWipeDialogVisible(true)}
        />
      </ListCard>

      <Section title="About" variant="label">
        <ListCard>
          <Text variant="caption" tone="secondary" style={styles.about}>
            Satglass shows your wallets and cannot spend from them. It is not financial advice, and
            it does not replace your signing wallet or your recovery backup.
          </Text>
          <DetailRow label="Version" value={APP_VERSION} />
        </ListCard>
      </Section>

      <WipeDialog isVisible={isWipeDialogVisible} onClose={() => setIsWipeDialogVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 148 },
  about: { padding: SPACING.lg },
});
