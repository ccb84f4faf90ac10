import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING } from '../../../shared/theme/layout';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../../shared/theme/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Keeps every field out of the keyboard's dictionary and the system's autofill. */
const PRIVATE_INPUT_PROPS: TextInputProps = {
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
  textContentType: 'none',
  importantForAutofill: 'no',
};

/** On Android the password keyboard is the only one that reliably learns nothing. */
const VERBATIM_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  smartInsertDelete: false,
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
};

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** Leaves `label` to screen readers, as for a search field. */
  readonly isLabelHidden?: boolean;
  readonly error?: string | null;
  /** Draws the error border when the message is shown elsewhere. */
  readonly isInvalid?: boolean;
  /** Shown under the field while there is no error. */
  readonly hint?: string;
  readonly isMono?: boolean;
  /** For keys, addresses and hosts: ASCII keyboard, no capitalisation, no learning. */
  readonly isVerbatim?: boolean;
  readonly icon?: IconName;
  /** An `IconButton` at the end of the field. */
  readonly trailing?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = false,
  hint,
  isMono = false,
  isVerbatim = false,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = isInvalid || error ? colors.high : validBorderColor;
  const message = error || hint;
  useAnnouncement(error || null);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon !== undefined && (
          <View style={styles.icon}>
            <Icon name={icon} tone="secondary" />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...PRIVATE_INPUT_PROPS}
          {...(isVerbatim && VERBATIM_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMono && styles.mono,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {trailing}
      </View>
      {Boolean(message) && (
        <Text
          variant="caption"
          tone={error ? 'high' : 'secondary'}
          accessibilityRole={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.input },
  icon: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: FONTS.mono, fontSize: TYPOGRAPHY.mono.fontSize },
  multiline: { minHeight: 104, maxHeight: 180, lineHeight: 20, textAlignVertical: 'top' },
});
