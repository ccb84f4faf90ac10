import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/layout';
import { useServices } from '../../hooks/useServices';
import { BottomActionBar } from '../base/BottomActionBar';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { ErrorNotice } from '../base/ErrorNotice';
import { ProgressBar } from '../base/ProgressBar';
import { Screen } from '../base/Screen';
import { Text } from '../base/Text';
import { SecretNotice } from '../SecretNotice';
import { useCameraAccess } from './useCameraAccess';
import { useQrAssembly, type ScanFailure } from './useQrAssembly';
import { Viewfinder } from './Viewfinder';

export interface ScannerProps {
  readonly title: string;
  /** Says what to point the camera at. */
  readonly hint: string;
  readonly onScanned: (text: string) => void;
  readonly onClose: () => void;
}

export function Scanner({ title, hint, onScanned, onClose }: ScannerProps): ReactElement {
  const { Camera } = useServices().device.qrScanner;
  const { status, openSettings, markUnavailable } = useCameraAccess();
  const { progress, failure, addFrame, pasteText, restartScan } = useQrAssembly(onScanned);
  const canUseCamera = status === 'requesting' || status === 'granted';

  const actionBar = (
    <BottomActionBar>
      <Button
        variant={status === 'unavailable' ? 'primary' : 'plain'}
        label="Paste instead"
        onPress={pasteText}
      />
      {status === 'denied' && <Button label="Open settings" onPress={openSettings} />}
      {canUseCamera && failure !== null && <Button label="Scan again" onPress={restartScan} />}
    </BottomActionBar>
  );

  return (
    <Screen title={title} onBack={onClose} actionBar={actionBar}>
      {failure !== null && <FailureNotice failure={failure} />}
      {status === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow it in your phone’s settings to scan a code, or paste the text instead. Pictures are never saved or sent."
        />
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon="camera-off-outline"
          title="No camera is available"
          message="This phone has none, or another app is using it. Copy the text and paste it instead."
        />
      )}
      {/* The camera is removed after a failure, so that a secret code does not stay on screen. */}
      {canUseCamera && failure !== null && (
        <EmptyState icon="qrcode-remove" tone="secondary" title="Scanning stopped" message={hint} />
      )}
      {canUseCamera && failure === null && (
        <>
          <Viewfinder isReading={progress !== null}>
            {status === 'granted' && <Camera onFrame={addFrame} onUnavailable={markUnavailable} />}
          </Viewfinder>
          <ScanStatus hint={hint} progress={progress} />
        </>
      )}
    </Screen>
  );
}

function FailureNotice({ failure }: { readonly failure: ScanFailure }): ReactElement {
  return failure.kind === 'secret' ? (
    <SecretNotice offersClipboardClearing={failure.isFromClipboard} />
  ) : (
    <ErrorNotice error={failure.error} />
  );
}

interface ScanStatusProps {
  readonly hint: string;
  readonly progress: number | null;
}

function ScanStatus({ hint, progress }: ScanStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      {progress === null ? (
        <Text tone="secondary" align="center">
          {hint}
        </Text>
      ) : (
        <>
          <Text variant="bodyStrong" align="center">
            {`Hold still, ${Math.floor(progress * 100)}% read`}
          </Text>
          <ProgressBar fraction={progress} label="Animated code read" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the camera view from resizing when the progress appears.
  status: {
    minHeight: 63,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
