import type {
  AppStatus,
  AuthenticationResult,
} from '../../../src/core/application/ports/deviceServices';

export interface DeviceSwitches {
  readonly isOnline: boolean;
  readonly appStatus: AppStatus;
  readonly hasBiometrics: boolean;
  /** "pending" leaves the biometric prompt open. */
  readonly authenticationResult: AuthenticationResult | 'pending';
  readonly isCameraPermitted: boolean;
  readonly isCameraAvailable: boolean;
  /** Added to the device's clock. */
  readonly clockOffsetMs: number;
}

export const DEFAULT_SWITCHES: DeviceSwitches = {
  isOnline: true,
  appStatus: 'active',
  hasBiometrics: true,
  authenticationResult: 'success',
  isCameraPermitted: true,
  isCameraAvailable: true,
  clockOffsetMs: 0,
};

/** What the phone page offers to the control panel and to Playwright, as `window.phone`. */
export interface PhoneControls {
  setSwitches(switches: Partial<DeviceSwitches>): void;
  setClipboardText(text: string): void;
  /** Shows `frames` to the camera in a loop, until the scanner that reads them closes. */
  showQrFrames(frames: readonly string[]): void;
  /** Resolves when the app shows text, and its database and sockets have been idle for a moment. */
  waitUntilIdle(): Promise<void>;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}

export interface LaunchOptions {
  readonly sessionId?: string;
  readonly fontScale?: number;
  readonly switches?: Partial<DeviceSwitches>;
}

export function formatPhonePath(options: LaunchOptions): string {
  return `/phone.html?${new URLSearchParams({ options: JSON.stringify(options) })}`;
}

export function parseLaunchOptions(query: string): LaunchOptions {
  return JSON.parse(new URLSearchParams(query).get('options') ?? '{}') as LaunchOptions;
}
