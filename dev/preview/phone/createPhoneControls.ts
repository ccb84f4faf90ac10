import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import type { BridgeClient } from '../bridge/BridgeClient';
import { DEFAULT_SWITCHES, type PhoneControls } from './phoneControls';

const FRAME_INTERVAL_MS = 200;
const TICK_MS = 50;
/** Together longer than the app's sheet and toast animations. */
const IDLE_TICK_COUNT = 8;
const IDLE_TIMEOUT_MS = 40_000;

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
    waitUntilIdle: () => waitUntilIdle(bridge),
  };
}

/** Counts ticks instead of time, because a long task blocks the page without any message. */
async function waitUntilIdle(bridge: BridgeClient): Promise<void> {
  const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
  for (let idleTickCount = 0; idleTickCount < IDLE_TICK_COUNT;) {
    if (performance.now() > deadlineMs) {
      throw new Error(`the app is blank or busy after ${IDLE_TIMEOUT_MS} ms`);
    }
    const previousMessageCount = bridge.messageCount;
    await new Promise<void>(resolve => setTimeout(resolve, TICK_MS));
    const isIdle =
      bridge.messageCount === previousMessageCount &&
      !bridge.hasPendingCalls &&
      document.body.innerText.trim() !== '';
    idleTickCount = isIdle ? idleTickCount + 1 : 0;
  }
  await document.fonts.ready;
}
