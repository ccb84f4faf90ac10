import type { ComponentType } from 'react';
import type { SocketConnector } from './socket';
import type { DatabaseFile, KeyStore } from './storage';

export type Unsubscribe = () => void;

export interface Clipboard {
  /** Returns "" when the clipboard holds no text. Call it only after a tap on Paste. */
  readText(): Promise<string>;
  writeText(text: string): void;
}

export type BiometryType = 'face_id' | 'touch_id' | 'biometrics';

/** "failed" covers lockout and cancellation by the system, which Android does not distinguish. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Returns null when the device has no enrolled biometrics. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Shows the system prompt, which also accepts the device passcode where the system allows. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface QrCameraProps {
  /** Called for every decoded video frame, so the same text repeats. */
  readonly onFrame: (text: string) => void;
  /** Called when the device has no camera or the camera fails. */
  readonly onUnavailable: () => void;
}

export interface QrScanner {
  /** Shows the system dialog if needed, and returns whether camera access is granted. */
  requestPermission(): Promise<boolean>;
  /** The camera view, which fills its parent. Render it only with permission. */
  readonly Camera: ComponentType<QrCameraProps>;
}

export interface Clock {
  /** Unix milliseconds. */
  now(): number;
}

export type RandomBytesGenerator = (byteCount: number) => Uint8Array;

/** Everything that the app needs from a device. Each entry point hands in its own. */
export interface DeviceServices {
  readonly databaseFile: DatabaseFile;
  readonly keyStore: KeyStore;
  readonly connectSocket: SocketConnector;
  readonly clipboard: Clipboard;
  readonly biometrics: Biometrics;
  readonly connectivity: Connectivity;
  readonly appLifecycle: AppLifecycle;
  readonly qrScanner: QrScanner;
  readonly openSystemSettings: () => Promise<void>;
  readonly getRandomBytes: RandomBytesGenerator;
  readonly clock: Clock;
}
