import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { TransactionListItem } from '../../core/application/ports/activityQueries';
import type { TransactionKind } from '../../core/domain/transaction/classifyTransaction';
import { formatRelativeTime } from '../../shared/format/date';
import type { Tone } from '../../shared/theme/colors';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { useNow } from '../hooks/useNow';
import { describeCategory, FEE_NAMES } from '../text/transactionTexts';
import { Amount } from './base/Amount';
import type { IconName } from './base/Icon';
import { IconTile } from './base/IconTile';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { ConfirmationStatus } from './ConfirmationStatus';
import { ImmatureBadge } from './ImmatureStatus';
import { NoteLine } from './NoteLine';
import { RowLine } from './RowLine';
import { SeparatedCaptions } from './SeparatedCaptions';

const KIND_ICONS: Readonly<Record<TransactionKind, { icon: IconName; tone: Tone }>> = {
  received: { icon: 'arrow-bottom-left', tone: 'success' },
  sent: { icon: 'arrow-top-right', tone: 'secondary' },
  self: { icon: 'autorenew', tone: 'secondary' },
  transfer_in: { icon: 'swap-horizontal', tone: 'info' },
  transfer_out: { icon: 'swap-horizontal', tone: 'info' },
  collaborative: { icon: 'account-multiple-outline', tone: 'info' },
  mined: { icon: 'pickaxe', tone: 'accent' },
};

interface TransactionRowProps {
  readonly item: TransactionListItem;
  /** For a list that spans wallets: shows the wallet's label in place of the fee. */
  readonly showsWallet?: boolean;
  /** Replaces the date, for a list whose headings state the rest of it. */
  readonly dateText?: string;
}

/** Opens Transaction Detail. */
export const TransactionRow = memo(function TransactionRowContent({
  item,
  showsWallet = false,
  dateText,
}: TransactionRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatAmount } = useAmountFormatter();
  const nowMs = useNow();
  const { walletId, txid, network, netSats, feeSats } = item;

  const date = dateText ?? formatRelativeTime(item.time, nowMs);
  const fee =
    feeSats === null
      ? null
      : `${FEE_NAMES[item.feePayer]} ${formatAmount(feeSats, network, { unit: 'sats' })}`;
  const details = showsWallet
    ? [item.walletLabel, date]
    : [date.replace(/^./, letter => letter.toUpperCase()), fee];

  return (
    <ListRow
      leading={<IconTile {...KIND_ICONS[item.category.kind]} />}
      title={
        <RowLine
          wrapsStart
          start={
            <Text variant="bodyStrong" numberOfLines={2}>
              {describeCategory(item.category)}
            </Text>
          }
          end={
            <Amount
              sats={netSats}
              network={network}
              isSigned
              tone={netSats > 0 ? 'success' : 'primary'}
            />
          }
        />
      }
      subtitle={
        <RowLine
          wrapsStart
          start={<SeparatedCaptions captions={details.filter(detail => detail !== null)} />}
          end={<ConfirmationStatus confirmationCount={item.confirmationCount} />}
        />
      }
      onPress={() => navigation.navigate('TransactionDetail', { walletId, txid })}
    >
      {item.isImmature && <ImmatureBadge />}
      <NoteLine note={item.note} />
    </ListRow>
  );
});
