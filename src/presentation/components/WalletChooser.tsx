import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/layout';
import {
  useHistoryCheck,
  type HistoryCheck,
  type HistoryStatus,
  type HistoryTarget,
} from '../hooks/useHistoryCheck';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSource } from '../hooks/useSource';
import { Badge } from './base/Badge';
import { Button } from './base/Button';
import { ErrorNotice } from './base/ErrorNotice';
import { GroupedAddress } from './base/GroupedAddress';
import type { IconName } from './base/Icon';
import { ListCard } from './base/ListCard';
import { ListRow } from './base/ListRow';
import { Notice } from './base/Notice';
import { RadioCard } from './base/RadioCard';
import { Text } from './base/Text';

const HISTORY_BADGES: Record<HistoryStatus, { label: string; tone: Tone; icon: IconName }> = {
  checking: { label: 'Checking…', tone: 'accent', icon: 'magnify' },
  found: { label: 'Has history', tone: 'success', icon: 'check' },
  none: { label: 'No history', tone: 'secondary', icon: 'minus' },
};

export interface WalletOption extends HistoryTarget {
  readonly title: string;
  readonly description?: string;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

interface WalletChooserProps {
  readonly options: readonly WalletOption[];
}

/** Lets the user pick a wallet by its first address, or by asking the source which has history. */
export function WalletChooser({ options }: WalletChooserProps): ReactElement {
  const check = useHistoryCheck(options);
  const isEveryOptionUnused = options.every(
    ({ duplicateLabel }, index) => duplicateLabel !== null || check.statuses[index] === 'none',
  );
  const usedTitles = options
    .filter((_, index) => check.statuses[index] === 'found')
    .map(({ title }) => title);

  return (
    <>
      <HistoryCheckButton check={check} />
      {check.error !== null && <ErrorNotice error={check.error} />}
      {usedTitles.length > 0 && (
        <Notice tone="success" title={`History found: ${usedTitles.join(', ')}`} />
      )}
      {isEveryOptionUnused && (
        <Notice
          title="None of them has history"
          message="Choose by the address that your signing wallet shows. Coins sent to another type may not appear there."
        />
      )}
      <View accessibilityRole="radiogroup" style={styles.options}>
        {options.map((option, index) => {
          const { title, description, duplicateLabel, receiveAddresses } = option;
          const [{ address }] = receiveAddresses;
          const status = check.statuses[index];
          return duplicateLabel === null ? (
            <RadioCard
              key={index}
              title={title}
              description={description}
              isSelected={option.isSelected}
              onPress={option.onSelect}
            >
              <GroupedAddress address={address} />
              {status !== undefined && <Badge {...HISTORY_BADGES[status]} style={styles.badge} />}
            </RadioCard>
          ) : (
            <ListCard key={index}>
              <ListRow
                title={title}
                titleTone="secondary"
                subtitle={`Already added as “${duplicateLabel}”.`}
              />
            </ListCard>
          );
        })}
      </View>
    </>
  );
}

function describeHistoryCheck(isOnline: boolean, hasSource: boolean): string {
  if (!hasSource) {
    return 'This needs a blockchain source. You can choose by address without one.';
  }
  return isOnline
    ? 'Your server then sees the first addresses of each choice.'
    : 'You are offline. You can still choose by address.';
}

function HistoryCheckButton({ check }: { readonly check: HistoryCheck }): ReactElement {
  const isOnline = useIsOnline();
  const hasSource = useSource() !== null;
  return (
    <View style={styles.check}>
      {check.isChecking ? (
        <Button
          variant="secondary"
          icon="close"
          label="Stop checking"
          onPress={check.cancelCheck}
        />
      ) : (
        <Button
          variant="secondary"
          icon="history"
          label="Check which has history"
          isDisabled={!isOnline || !hasSource}
          onPress={check.startCheck}
        />
      )}
      <Text variant="caption" tone="secondary" align="center">
        {describeHistoryCheck(isOnline, hasSource)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  check: { gap: SPACING.sm },
  badge: { marginTop: SPACING.xs },
});
