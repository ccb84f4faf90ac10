import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/base/Logo';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactElement {
  return (
    <View accessible accessibilityLabel="Opening Satglass" style={styles.screen}>
      <Logo size={89} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
