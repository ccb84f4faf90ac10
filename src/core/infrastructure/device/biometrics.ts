import NativeBiometrics from 'react-native-biometrics';
import type { Biometrics, BiometryType } from '../../application/ports/deviceServices';

const BIOMETRY_TYPE_BY_NATIVE_NAME: Readonly<Record<string, BiometryType>> = {
  FaceID: 'face_id',
  TouchID: 'touch_id',
};

export const biometrics: Biometrics = {
  async getBiometryType() {
    // With allowDeviceCredentials, a passcode alone would count as available.
    const sensor = new NativeBiometrics({ allowDeviceCredentials: false });
    try {
      const { available, biometryType = '' } = await sensor.isSensorAvailable();
      return available ? (BIOMETRY_TYPE_BY_NATIVE_NAME[biometryType] ?? 'biometrics') : null;
    } catch {
      return null;
    }
  },

  async authenticate(promptMessage) {
    const prompt = new NativeBiometrics({ allowDeviceCredentials: true });
    try {
      // A cancellation by the user resolves, with `success` false.
      const { success } = await prompt.simplePrompt({ promptMessage });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
