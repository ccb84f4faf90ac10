import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

interface HeaderProps {
  readonly title: string;
  readonly isRoot: boolean;
  readonly actions: ReactNode;
  readonly onBack: (() => void) | undefined;
}

export function Header({ title, isRoot, actions, onBack }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {isRoot ? (
        <View style={styles.logo}>
          <Logo />
        </View>
      ) : (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text
        variant="heading"
        align={isRoot ? 'left' : 'center'}
        accessibilityRole="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  logo: { paddingLeft: 10, paddingRight: SPACING.sm + 2 },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
});
