import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { Logo } from '../../components/base/Logo';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { WipeDialog } from '../../components/WipeDialog';
import type { ErrorText } from '../../errors/errorText';
import { useBiometryType } from '../../hooks/useBiometryType';
import { BIOMETRY_NAMES } from '../../text/biometryTexts';
import { useUnlock } from './useUnlock';

const UNLOCK_FAILED_TEXT: ErrorText = {
  message: 'Satglass could not be unlocked.',
  advice: 'After too many tries, wait a moment, or lock the phone and open it with its passcode.',
};

const BIOMETRICS_UNAVAILABLE_TEXT: ErrorText = {
  message: 'Biometrics are not available.',
  advice: 'Set them up again in the phone’s settings, or wipe the data and add your wallets again.',
};

export function LockScreen(): ReactElement {
  const biometryType = useBiometryType();
  const { lastResult, requestUnlock } = useUnlock();
  const [isWipeDialogVisible, setIsWipeDialogVisible] = useState(false);

  return (
    <Screen
      actionBar={
        <BottomActionBar>
          <Button label="Unlock" icon="lock-open-variant-outline" onPress={requestUnlock} />
        </BottomActionBar>
      }
    >
      <View style={styles.hero}>
        <Logo size={72} />
        <View style={styles.texts}>
          <Text variant="title" align="center" accessibilityRole="header">
            Satglass is locked
          </Text>
          <Text tone="secondary" align="center">
            {biometryType
              ? `Use ${BIOMETRY_NAMES[biometryType]} to see your wallets.`
              : 'Unlock it to see your wallets.'}
          </Text>
        </View>
      </View>
      {lastResult === 'failed' && (
        <ErrorNotice
          error={biometryType === null ? BIOMETRICS_UNAVAILABLE_TEXT : UNLOCK_FAILED_TEXT}
        />
      )}
      <Button
        variant="link"
        label="Can’t unlock? Wipe all data"
        onPress={() => setIsWipeDialogVisible(true)}
        style={styles.wipeLink}
      />
      <WipeDialog isVisible={isWipeDialogVisible} onClose={() => setIsWipeDialogVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingVertical: SPACING.screen,
  },
  texts: { gap: SPACING.sm },
  wipeLink: { alignSelf: 'center', marginVertical: -SPACING.sm },
});
