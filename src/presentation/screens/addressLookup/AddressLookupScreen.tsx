import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { ButtonRow } from '../../components/base/ButtonRow';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { TextField } from '../../components/base/TextField';
import { showErrorToast } from '../../components/base/toast';
import { ScannerModal } from '../../components/ScannerModal';
import { SecretNotice } from '../../components/SecretNotice';
import { useDraft } from '../../hooks/useDraft';
import { useSecretGuard } from '../../hooks/useSecretGuard';
import { useServices } from '../../hooks/useServices';
import { useWallets } from '../../hooks/useWallets';
import type { ScreenProps } from '../../navigation/routes';
import { AddressMatchResult } from './AddressMatchResult';
import { AddressMissResult } from './AddressMissResult';
import { LookupProgressCard } from './LookupProgressCard';
import { useAddressLookup } from './useAddressLookup';

const TITLE = 'Is this my address?';

export function AddressLookupScreen({
  navigation,
  route,
}: ScreenProps<'AddressLookup'>): ReactElement {
  const initialAddress = route.params?.address;
  const { clipboard } = useServices().device;
  const wallets = useWallets();
  const { isSecretRejected, filterText } = useSecretGuard('free_text');
  const { state, startLookup, resetLookup } = useAddressLookup();
  const [text, setText] = useDraft('addressLookup', initialAddress ?? '');
  const [isScanning, setIsScanning] = useState(false);

  useEffect(() => {
    if (initialAddress !== undefined) {
      startLookup(initialAddress);
    }
  }, [initialAddress, startLookup]);

  function changeText(nextText: string): string {
    const acceptedText = filterText(nextText);
    setText(acceptedText);
    resetLookup();
    return acceptedText;
  }

  function checkText(nextText: string): void {
    Keyboard.dismiss();
    // A rejected secret comes back changed, and is not looked up.
    if (changeText(nextText) === nextText) {
      startLookup(nextText);
    }
  }

  function renderStep(): ReactElement {
    if (wallets.length === 0) {
      return (
        <Screen title={TITLE}>
          <EmptyState
            icon="wallet-outline"
            title="No wallets yet"
            message="Add a wallet, and Satglass can tell whether an address belongs to it."
          >
            <Button
              icon="plus"
              label="Add wallet"
              onPress={() => navigation.navigate('AddWallet')}
            />
          </EmptyState>
        </Screen>
      );
    }
    if (state.status === 'found' || state.status === 'not_found') {
      return (
        <Screen
          title={TITLE}
          actionBar={
            <BottomActionBar>
              <Button label="Check another" onPress={() => changeText('')} />
            </BottomActionBar>
          }
        >
          {state.status === 'found' ? (
            <AddressMatchResult match={state} />
          ) : (
            <AddressMissResult miss={state} />
          )}
        </Screen>
      );
    }
    return (
      <Screen
        title={TITLE}
        actionBar={
          <BottomActionBar>
            {state.status === 'running' ? (
              <Button variant="plain" label="Cancel" onPress={resetLookup} />
            ) : (
              <Button
                label="Check address"
                isDisabled={text.trim() === ''}
                onPress={() => checkText(text)}
              />
            )}
          </BottomActionBar>
        }
      >
        <Text tone="secondary">
          Check an address before you give it out or withdraw to it. Satglass works it out on this
          phone and asks no server.
        </Text>
        <TextField
          label="Address or payment link"
          placeholder="bc1q…"
          multiline
          isMono
          isVerbatim
          value={text}
          onChangeText={changeText}
          isInvalid={isSecretRejected}
          error={
            state.status === 'failed' ? `${state.error.message} ${state.error.advice ?? ''}` : null
          }
        />
        {isSecretRejected && <SecretNotice />}
        {state.status === 'running' ? (
          <LookupProgressCard progress={state.progress} />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="content-paste"
              label="Paste"
              onPress={() => clipboard.readText().then(checkText, showErrorToast)}
            />
            <Button
              variant="secondary"
              icon="qrcode-scan"
              label="Scan QR"
              onPress={() => setIsScanning(true)}
            />
          </ButtonRow>
        )}
      </Screen>
    );
  }

  // The scanner is a sibling of the step, so that a fast result does not unmount it mid-animation.
  return (
    <>
      {renderStep()}
      <ScannerModal
        isVisible={isScanning}
        title="Scan an address"
        hint="Point the camera at the address’s QR code."
        onScanned={checkText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
