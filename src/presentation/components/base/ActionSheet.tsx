import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../shared/theme/layout';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetAction {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
  /** Marks the current choice. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

interface ActionSheetProps {
  readonly isVisible: boolean;
  /** Also called before the chosen action. */
  readonly onClose: () => void;
  readonly title: string;
  readonly actions: readonly SheetAction[];
}

export function ActionSheet({
  isVisible,
  onClose,
  title,
  actions,
}: ActionSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    marginTop: insets.top + SPACING.xl,
    marginBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <Overlay isVisible={isVisible} onClose={onClose} animation="slide">
      <View style={styles.container}>
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.sheet, sheetStyle]}>
          <Text variant="label" accessibilityRole="header" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <ScrollView>
            {actions.map(({ label, description, icon, isDestructive, isSelected, onPress }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                titleTone={isDestructive ? 'high' : 'primary'}
                accessibilityLabel={isSelected ? `${label}, selected` : undefined}
                leading={
                  icon && <Icon name={icon} size={22} tone={isDestructive ? 'high' : 'secondary'} />
                }
                trailing={isSelected && <Icon name="check" tone="accent" />}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
          </ScrollView>
          <Button variant="secondary" label="Cancel" onPress={onClose} style={styles.cancel} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderRadius: RADIUS.actionBar,
    overflow: 'hidden',
  },
  title: { marginHorizontal: SPACING.lg, marginTop: SPACING.screen, marginBottom: SPACING.sm },
  cancel: { margin: SPACING.sm },
});
