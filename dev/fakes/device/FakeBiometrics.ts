import type {
  AuthenticationResult,
  Biometrics,
  BiometryType,
} from '../../../src/core/application/ports/deviceServices';

export class FakeBiometrics implements Biometrics {
  /** Null simulates a device without enrolled biometrics. */
  biometryType: BiometryType | null = 'face_id';
  /** The outcome of every prompt. A pending promise keeps the prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  readonly promptMessages: string[] = [];

  async getBiometryType(): Promise<BiometryType | null> {
    return this.biometryType;
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.biometryType === null ? 'failed' : this.result;
  }
}
