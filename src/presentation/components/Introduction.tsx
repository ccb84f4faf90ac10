import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './base/Text';

interface IntroductionProps {
  readonly title: string;
  readonly message: string;
}

/** A heading with one explanatory paragraph. */
export function Introduction({ title, message }: IntroductionProps): ReactElement {
  return (
    <View style={styles.texts}>
      <Text variant="heading" accessibilityRole="header">
        {title}
      </Text>
      <Text variant="caption" tone="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
