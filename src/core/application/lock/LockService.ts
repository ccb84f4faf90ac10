import type {
  AppStatus,
  AuthenticationResult,
  DeviceServices,
  Unsubscribe,
} from '../ports/deviceServices';
import type { PreferenceService } from '../preferences/PreferenceService';

interface Dependencies {
  readonly preferences: PreferenceService;
  readonly device: Pick<DeviceServices, 'appLifecycle' | 'biometrics' | 'clock'>;
}

interface Prompt {
  readonly startedAt: number;
  readonly result: Promise<AuthenticationResult>;
}

/** A longer time in the background locks the app although a system dialog was open. */
export const MAX_SYSTEM_DIALOG_MS = 20_000;
/** An open prompt covers the app, so a later request means that its promise will never settle. */
export const PROMPT_REUSE_MS = 2_000;

/** The biometric gate in front of the screens. It does not protect the database key. */
export class LockService {
  private readonly listeners = new Set<() => void>();
  private isEnabled = false;
  private isCurrentlyLocked = false;
  private prompt: Prompt | null = null;
  private systemDialog: Promise<unknown> | null = null;
  /** When the app went to the background during a system dialog. */
  private backgroundedAt: number | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Locks if the preference is on, and follows the app's status until the result is called. */
  async start(): Promise<Unsubscribe> {
    const { preferences, device } = this.dependencies;
    this.isEnabled = (await preferences.getPreferences()).biometricLock;
    this.setLocked(this.isEnabled);
    return device.appLifecycle.subscribe(status => this.handleStatus(status));
  }

  isLocked(): boolean {
    return this.isCurrentlyLocked;
  }

  /** `listener` is called whenever `isLocked` changes. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async unlock(promptMessage: string): Promise<AuthenticationResult> {
    const result = await this.authenticate(promptMessage);
    if (result === 'success') {
      this.setLocked(false);
    }
    return result;
  }

  /** Authenticates first, so that nobody turns on a lock that they cannot open. */
  async enableLock(promptMessage: string): Promise<AuthenticationResult> {
    const result = await this.authenticate(promptMessage);
    if (result === 'success') {
      await this.saveEnabled(true);
    }
    return result;
  }

  disableLock(): Promise<void> {
    return this.saveEnabled(false);
  }

  /** Android reports a permission or biometric dialog as "background". That does not lock. */
  async runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
    const dialog = showDialog();
    this.systemDialog = dialog;
    try {
      return await dialog;
    } finally {
      if (this.systemDialog === dialog) {
        this.systemDialog = null;
      }
    }
  }

  private authenticate(promptMessage: string): Promise<AuthenticationResult> {
    const nowMs = this.dependencies.device.clock.now();
    if (this.prompt === null || nowMs - this.prompt.startedAt > PROMPT_REUSE_MS) {
      this.prompt = { startedAt: nowMs, result: this.showPrompt(promptMessage) };
    }
    return this.prompt.result;
  }

  private async showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const { appLifecycle, biometrics, clock } = this.dependencies.device;
    const result = await this.runSystemDialog(() => biometrics.authenticate(promptMessage)).catch(
      (): AuthenticationResult => 'failed',
    );
    this.prompt = null;
    if (result === 'success' && appLifecycle.getStatus() === 'background') {
      // The time in the background counts from here, and excludes entering the passcode.
      this.backgroundedAt = clock.now();
    }
    return result;
  }

  private handleStatus(status: AppStatus): void {
    const nowMs = this.dependencies.device.clock.now();
    if (status === 'background') {
      if (this.systemDialog === null) {
        this.setLocked(this.isEnabled);
      } else {
        this.backgroundedAt ??= nowMs;
      }
      return;
    }
    if (this.backgroundedAt === null) {
      return;
    }
    const durationMs = nowMs - this.backgroundedAt;
    this.backgroundedAt = null;
    // A dialog exempts one transition, even if its promise never settles.
    this.systemDialog = null;
    // `durationMs` is negative when the clock was set back.
    if (durationMs < 0 || durationMs > MAX_SYSTEM_DIALOG_MS) {
      this.setLocked(this.isEnabled);
    }
  }

  private async saveEnabled(isEnabled: boolean): Promise<void> {
    await this.dependencies.preferences.updatePreferences({ biometricLock: isEnabled });
    this.isEnabled = isEnabled;
  }

  private setLocked(isLocked: boolean): void {
    if (isLocked !== this.isCurrentlyLocked) {
      this.isCurrentlyLocked = isLocked;
      this.listeners.forEach(listener => listener());
    }
  }
}
