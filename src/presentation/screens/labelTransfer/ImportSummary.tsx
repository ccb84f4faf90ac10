import type { ReactElement } from 'react';
import type { LabelImportPlan } from '../../../core/domain/notes/labelImportPlan';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatCount, formatInteger } from '../../../shared/format/number';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';
import { Notice } from '../../components/base/Notice';
import { ResultHeading } from '../../components/ResultHeading';

const MAX_LISTED_LINE_COUNT = 20;

interface ImportSummaryProps {
  readonly wallet: Wallet;
  readonly plan: LabelImportPlan;
}

export function ImportSummary({ wallet, plan }: ImportSummaryProps): ReactElement {
  const { additions, replacements, unchangedCount, malformedLineNumbers } = plan;
  const matchedCount = additions.length + replacements.length + unchangedCount;
  const truncatedCount = [...additions, ...replacements].filter(note => note.isTruncated).length;
  const counts = [
    { label: 'New notes', count: additions.length },
    { label: 'Would replace a note', count: replacements.length },
    { label: 'Shortened', count: truncatedCount },
    { label: 'Already the same', count: unchangedCount },
    { label: 'Not in this wallet', count: plan.unmatchedCount },
    { label: 'Skipped: empty, repeated or other type', count: plan.skippedCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      {matchedCount > 0 ? (
        <ResultHeading
          icon="tag-check-outline"
          tone="accent"
          title={formatCount(matchedCount, 'label matches', 'labels match')}
          message={
            matchedCount === unchangedCount
              ? `${wallet.label} has these notes already.`
              : `Nothing in ${wallet.label} has changed yet.`
          }
        />
      ) : (
        <ResultHeading
          icon="tag-off-outline"
          tone="secondary"
          title="No label matches"
          message={`Check that the labels are those of ${wallet.label}, and that it has synced.`}
        />
      )}
      {malformedLineNumbers.length > 0 && (
        <Notice
          tone="warn"
          title={`${describeLines(malformedLineNumbers)} could not be read`}
          message="The other lines are not affected. You can fix the file and import it again."
        />
      )}
      <ListCard>
        {counts.map(({ label, count }) => (
          <DetailRow key={label} label={label} value={formatInteger(count)} />
        ))}
      </ListCard>
    </>
  );
}

function describeLines(lineNumbers: readonly number[]): string {
  const listedNumbers = lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(', ');
  const unlistedCount = lineNumbers.length - MAX_LISTED_LINE_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '';
  return `${lineNumbers.length === 1 ? 'Line' : 'Lines'} ${listedNumbers}${suffix}`;
}
