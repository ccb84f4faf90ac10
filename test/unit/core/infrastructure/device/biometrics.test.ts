import { NativeModules } from 'react-native';
import { biometrics } from '../../../../../src/core/infrastructure/device/biometrics';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() },
  },
}));

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;

describe('getBiometryType', () => {
  it.each([
    ['face_id', { available: true, biometryType: 'FaceID' }],
    ['touch_id', { available: true, biometryType: 'TouchID' }],
    ['biometrics', { available: true, biometryType: 'Biometrics' }],
    [null, { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }],
  ])('returns %s for %j', async (expectedType, nativeResult) => {
    isSensorAvailable.mockResolvedValue(nativeResult);

    expect(await biometrics.getBiometryType()).toBe(expectedType);
  });

  it('returns null when the library rejects', async () => {
    isSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics availability'));

    expect(await biometrics.getBiometryType()).toBeNull();
  });

  it('does not count a passcode as biometrics', async () => {
    isSensorAvailable.mockImplementation(async options => ({
      available: options.allowDeviceCredentials,
    }));

    expect(await biometrics.getBiometryType()).toBeNull();
  });
});

describe('authenticate', () => {
  it('returns success from a prompt that also accepts the passcode', async () => {
    simplePrompt.mockResolvedValue({ success: true });

    expect(await biometrics.authenticate('Unlock')).toBe('success');
    expect(simplePrompt).toHaveBeenLastCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', allowDeviceCredentials: true }),
    );
  });

  it('returns cancelled when the library resolves with success false', async () => {
    simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

    expect(await biometrics.authenticate('Unlock')).toBe('cancelled');
  });

  it('returns failed when the library rejects', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await biometrics.authenticate('Unlock')).toBe('failed');
  });
});
