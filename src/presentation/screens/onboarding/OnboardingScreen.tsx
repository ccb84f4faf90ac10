import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceMode } from '../../../core/domain/source/types';
import type { Tone } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '../../../shared/theme/typography';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import type { IconName } from '../../components/base/Icon';
import { Logo } from '../../components/base/Logo';
import { RadioCard } from '../../components/base/RadioCard';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { Text } from '../../components/base/Text';
import type { ScreenProps } from '../../navigation/routes';
import { SOURCE_MODE_TEXTS, SOURCE_MODES } from '../../text/sourceTexts';

const MODE_ICONS: Readonly<Record<SourceMode, { icon: IconName; tone: Tone }>> = {
  own: { icon: 'server', tone: 'success' },
  tor_public: { icon: 'incognito', tone: 'info' },
  direct_public: { icon: 'earth', tone: 'high' },
};

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const [selectedMode, setSelectedMode] = useState<SourceMode>('own');

  return (
    <Screen
      actionBar={
        <BottomActionBar>
          <Button
            label="Continue"
            onPress={() => navigation.navigate('SourceSettings', { onboardingMode: selectedMode })}
          />
        </BottomActionBar>
      }
    >
      <View style={styles.introduction}>
        <Logo size={52} />
        <Text
          variant="title"
          accessibilityRole="header"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {'See your bitcoin.\nKeep your keys.'}
        </Text>
        <Text tone="secondary">
          Satglass only watches. It never asks for a recovery phrase or private key, and it cannot
          move your coins.
        </Text>
      </View>

      <Section title="Where should it look things up?" variant="label">
        <View accessibilityRole="radiogroup" style={styles.choices}>
          {SOURCE_MODES.map(mode => {
            const { title, description } = SOURCE_MODE_TEXTS[mode];
            const { icon, tone } = MODE_ICONS[mode];
            return (
              <RadioCard
                key={mode}
                title={title}
                description={description}
                icon={icon}
                tone={tone}
                isSelected={mode === selectedMode}
                onPress={() => setSelectedMode(mode)}
              />
            );
          })}
        </View>
      </Section>

      <Text variant="caption" tone="secondary">
        No account, no ads, no analytics. Your wallet data stays on this phone, encrypted.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 14, paddingTop: SPACING.screen, paddingBottom: SPACING.md },
  choices: { gap: SPACING.md },
});
