import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  readonly title: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Drawn under the description. */
  readonly children?: ReactNode;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function RadioCard({
  title,
  description,
  icon,
  tone,
  children,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.accent : colors.border;
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      {icon !== undefined && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
        {children}
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        tone={isSelected ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
});
