import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './base/Text';

const SEPARATOR_WIDTH = 11;

/**
 * Draws "a · b", and wraps between captions. Every caption follows a separator, and the separator
 * that starts a line is clipped, so that no line starts or ends with one.
 */
export function SeparatedCaptions({
  captions,
}: {
  readonly captions: readonly string[];
}): ReactElement {
  const separatorWidth = SEPARATOR_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.clip}>
      <View style={[styles.lines, { marginLeft: -separatorWidth }]}>
        {captions.map((caption, captionIndex) => (
          <View key={captionIndex} style={styles.item}>
            <Text
              aria-hidden
              variant="caption"
              tone="secondary"
              align="center"
              style={{ width: separatorWidth }}
            >
              ·
            </Text>
            <Text variant="caption" tone="secondary" style={styles.caption}>
              {caption}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexDirection: 'row', maxWidth: '100%' },
  caption: { flexShrink: 1 },
});
