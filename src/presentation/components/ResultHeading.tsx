import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { IconName } from './base/Icon';
import { IconTile } from './base/IconTile';
import { Text } from './base/Text';

interface ResultHeadingProps {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
}

/** The outcome of a check, centred above its details. */
export function ResultHeading({ icon, tone, title, message }: ResultHeadingProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="heading" align="center" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
