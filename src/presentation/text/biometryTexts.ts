import type { BiometryType } from '../../core/application/ports/deviceServices';

export const BIOMETRY_NAMES: Readonly<Record<BiometryType, string>> = {
  face_id: 'Face ID',
  touch_id: 'Touch ID',
  biometrics: 'biometrics',
};
