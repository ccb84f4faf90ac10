import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import type { BridgeClient } from '../bridge/BridgeClient';
import { DEFAULT_SWITCHES, type PhoneControls } from './phoneControls';

const FRAME_INTERVAL_MS = 200;
/** Longer than the app's sheet and toast animations. */
const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 20_000;

export function createPhoneControls(
  device: FakeDeviceServices,
  bridge: BridgeClient,
): PhoneControls {
  let switches = DEFAULT_SWITCHES;
  let frameTimer: number | undefined;

  return {
    setSwitches(changes) {
      const previous = switches;
      switches = { ...previous, ...changes };
      const { authenticationResult: result } = switches;
      device.biometrics.biometryType = switches.hasBiometrics ? 'face_id' : null;
      device.biometrics.result = result === 'pending' ? new Promise(() => undefined) : result;
      device.qrScanner.isPermissionGranted = switches.isCameraPermitted;
      device.qrScanner.isCameraAvailable = switches.isCameraAvailable;
      device.clock.advanceTime(switches.clockOffsetMs - previous.clockOffsetMs);
      if (switches.isOnline !== previous.isOnline) {
        device.connectivity.setOnline(switches.isOnline);
      }
      if (switches.appStatus !== previous.appStatus) {
        device.appLifecycle.setStatus(switches.appStatus);
      }
    },
    setClipboardText: text => device.clipboard.writeText(text),
    showQrFrames(frames) {
      let shownCount = 0;
      clearInterval(frameTimer);
      frameTimer = window.setInterval(() => {
        if (device.qrScanner.isScanning) {
          device.qrScanner.emitFrame(frames[shownCount++ % frames.length] ?? '');
        } else if (shownCount > 0) {
          clearInterval(frameTimer);
        }
      }, FRAME_INTERVAL_MS);
    },
    async waitUntilIdle() {
      const startMs = performance.now();
      const isIdle = (): boolean =>
        document.body.innerText.trim() !== '' &&
        performance.now() - Math.max(startMs, bridge.lastMessageAtMs) > IDLE_DURATION_MS;
      while (!isIdle()) {
        if (performance.now() - startMs > IDLE_TIMEOUT_MS) {
          throw new Error(`the app is blank or busy after ${IDLE_TIMEOUT_MS} ms`);
        }
        await new Promise(requestAnimationFrame);
      }
      await document.fonts.ready;
    },
  };
}
