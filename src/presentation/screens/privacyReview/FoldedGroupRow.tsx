import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FindingGroup } from '../../../core/application/ports/findingRepository';
import { ListRow } from '../../components/base/ListRow';
import { SeverityTile } from '../../components/SeverityTile';
import { FINDING_KIND_TEXTS, SEVERITY_NAMES } from '../../text/findingTexts';

export function FoldedGroupRow({ group }: { readonly group: FindingGroup }): ReactElement {
  const navigation = useNavigation();
  const { walletId, kind, severity, isReviewed, findingCount } = group;
  const { formatGroupTitle, explanation } = FINDING_KIND_TEXTS[kind];
  const title = formatGroupTitle(findingCount);

  function openGroup(): void {
    if (walletId !== null) {
      navigation.navigate('FindingGroup', { walletId, kind, isReviewed });
    }
  }

  return (
    <ListRow
      leading={<SeverityTile severity={severity} isReviewed={isReviewed} />}
      title={title}
      subtitle={explanation}
      accessibilityLabel={`${SEVERITY_NAMES[severity]}: ${title}. ${explanation}`}
      showsChevron
      onPress={openGroup}
    />
  );
}
