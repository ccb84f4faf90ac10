import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { Icon } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import type { ExportGuide } from './exportGuides';

const STEP_MARK_SIZE = 24;

interface GuideRowProps {
  readonly guide: ExportGuide;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
}

export function GuideRow({ guide, isExpanded, onToggle }: GuideRowProps): ReactElement {
  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Text variant="bodyStrong" style={styles.text}>
          {guide.walletName}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="secondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          {guide.steps.map((step, stepIndex) => (
            <View key={step} accessible style={styles.step}>
              <IconTile size={STEP_MARK_SIZE}>
                <Text variant="badge" tone="accent" maxFontSizeMultiplier={1}>
                  {stepIndex + 1}
                </Text>
              </IconTile>
              <Text style={styles.text}>{step}</Text>
            </View>
          ))}
          {guide.note !== undefined && (
            <View style={styles.step}>
              <IconTile size={STEP_MARK_SIZE} tone="warn" icon="exclamation-thick" />
              <Text variant="caption" tone="secondary" style={styles.text}>
                {guide.note}
              </Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  steps: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  step: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, alignSelf: 'center' },
});
