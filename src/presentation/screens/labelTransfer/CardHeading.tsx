import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import type { IconName } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { Introduction } from '../../components/Introduction';

interface CardHeadingProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

export function CardHeading({ icon, title, message }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Introduction title={title} message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
