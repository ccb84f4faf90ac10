import type { ReactElement } from 'react';
import type { OverviewGroup } from '../../../core/application/privacy/PrivacyReviewService';
import { ListCard } from '../../components/base/ListCard';
import { FindingRow } from './FindingRow';
import { FoldedGroupRow } from './FoldedGroupRow';

interface FindingsCardProps {
  readonly groups: readonly OverviewGroup[];
  readonly emptyRow?: ReactElement;
}

export function FindingsCard({ groups, emptyRow }: FindingsCardProps): ReactElement {
  return <ListCard>{groups.length === 0 ? emptyRow : groups.flatMap(renderGroup)}</ListCard>;
}

function renderGroup(group: OverviewGroup): ReactElement[] {
  if (group.findings === null) {
    return [<FoldedGroupRow key={group.kind} group={group} />];
  }
  return group.findings.map(finding => (
    <FindingRow key={`${finding.kind}/${finding.refId}`} finding={finding} />
  ));
}
