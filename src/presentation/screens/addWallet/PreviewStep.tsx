import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import type { CandidatePreview } from '../../../core/application/import/ImportService';
import { selectGapLimit } from '../../../core/domain/import/selectGapLimit';
import type { Wallet } from '../../../core/domain/wallet/types';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { Badge } from '../../components/base/Badge';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { GroupedAddress } from '../../components/base/GroupedAddress';
import { ListCard } from '../../components/base/ListCard';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { WrapRow } from '../../components/base/WrapRow';
import { Introduction } from '../../components/Introduction';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useServices } from '../../hooks/useServices';
import { describeDescriptorType, NETWORK_NAMES } from '../../text/walletTexts';
import { CandidateWarnings } from './CandidateWarnings';
import { LabelField } from './LabelField';
import type { WalletForm } from './useWalletForm';

/** In a shorter window the key takes one line, which leaves room for the addresses. */
const TALL_WINDOW_HEIGHT = 700;

interface PreviewStepProps {
  readonly form: WalletForm;
  readonly candidate: CandidatePreview;
  readonly onEdit: () => void;
  readonly onSaved: (wallet: Wallet) => void;
}

export function PreviewStep({ form, candidate, onEdit, onSaved }: PreviewStepProps): ReactElement {
  const { wallets } = useServices();
  const keyLineCount = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 1 : 4;
  const scrollRef = useRef<ScrollView>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<ErrorText | null>(null);
  const { descriptor, keyText, receiveAddresses } = candidate;
  const gapLimit = selectGapLimit(candidate, form.getValues('gapLimit'));

  function revealErrors(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const saveWallet = form.handleSubmit(async ({ label }) => {
    setIsSaving(true);
    try {
      onSaved(await wallets.addWallet({ label, candidate, gapLimit }));
    } catch (error) {
      setIsSaving(false);
      setSaveError(describeError(error));
      revealErrors();
    }
  }, revealErrors);

  return (
    <Screen
      title="Add wallet"
      scrollRef={scrollRef}
      actionBar={
        <BottomActionBar>
          <Button variant="plain" label="Edit" isDisabled={isSaving} onPress={onEdit} />
          <Button label="Save wallet" isLoading={isSaving} onPress={saveWallet} />
        </BottomActionBar>
      }
    >
      {saveError !== null && <ErrorNotice error={saveError} />}
      <LabelField form={form} />
      <View style={styles.key}>
        <Text variant="label">Descriptor or extended public key</Text>
        <Card style={styles.keyCard}>
          <Text variant="monoSmall" numberOfLines={keyLineCount}>
            {keyText}
          </Text>
        </Card>
      </View>
      <WrapRow>
        <Badge tone="accent" label={describeDescriptorType(descriptor)} />
        <Badge
          tone={descriptor.network === 'mainnet' ? 'secondary' : 'info'}
          label={NETWORK_NAMES[descriptor.network]}
        />
        <Badge label={`Gap limit ${gapLimit}`} />
      </WrapRow>
      <CandidateWarnings candidate={candidate} gapLimit={gapLimit} />
      <Introduction
        title="Do these match your wallet?"
        message="Compare them with the first three receive addresses in your signing wallet."
      />
      <ListCard>
        {receiveAddresses.map(({ index, address }) => (
          <View key={index} style={styles.addressRow}>
            <Text variant="mono" tone="secondary">{`#${index}`}</Text>
            <GroupedAddress address={address} />
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: { gap: 6 },
  keyCard: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADIUS.input },
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
