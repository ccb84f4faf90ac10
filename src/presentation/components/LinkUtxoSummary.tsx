import type { ReactElement } from 'react';
import type { Network } from '../../core/domain/descriptor/types';
import type { LinkUtxo } from '../../core/domain/privacy/linkCheck';
import { isDust } from '../../core/domain/privacy/walletFindings';
import { parseOutpoint } from '../../core/domain/transaction/outpoint';
import { Text } from './base/Text';
import { UtxoSummary } from './UtxoSummary';

interface LinkUtxoSummaryProps {
  readonly utxo: LinkUtxo;
  readonly network: Network;
  readonly statusText?: string;
}

/** A `UtxoSummary` for a UTXO of a link check. */
export function LinkUtxoSummary({ utxo, network, statusText }: LinkUtxoSummaryProps): ReactElement {
  return (
    <UtxoSummary
      utxo={{ ...utxo, ...parseOutpoint(utxo.outpoint), network, isDust: isDust(utxo.valueSats) }}
      status={
        statusText !== undefined && (
          <Text variant="caption" tone="secondary">
            {statusText}
          </Text>
        )
      }
    />
  );
}
