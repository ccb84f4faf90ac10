import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './base/Icon';
import { Text } from './base/Text';

/** The start of a note in a list row. Renders nothing without a note. */
export function NoteLine({ note }: { readonly note: string | null }): ReactElement | null {
  if (note === null) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Icon name="note-text-outline" size={14} tone="secondary" />
      <Text variant="caption" numberOfLines={1} style={styles.text}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
