import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../shared/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../shared/theme/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Readonly<Record<Tone, IconName>> = {
  primary: 'information-outline',
  secondary: 'information-outline',
  accent: 'lightbulb-outline',
  success: 'check-circle',
  info: 'information',
  warn: 'alert',
  high: 'alert-octagon',
};

export interface NoticeAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly actions?: readonly NoticeAction[];
  /** Drawn under the message. */
  readonly children?: ReactNode;
}

/** Screen readers announce a notice of tone "high" on both platforms. iOS has no live regions. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  actions = [],
  children,
}: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const isAnnounced = tone === 'high';
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join(' ') : null);
  return (
    <View
      aria-live={isAnnounced ? 'off' : 'polite'}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <View style={styles.body}>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Touchable key={action.label} onPress={() => action.onPress()} style={styles.action}>
                <Text variant="captionStrong" style={styles.actionLabel}>
                  {action.label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.screen, marginBottom: -10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
