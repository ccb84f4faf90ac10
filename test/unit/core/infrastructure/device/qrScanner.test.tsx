import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { qrScanner } from '../../../../../src/core/infrastructure/device/qrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(
    jest.fn(() => null),
    { getCameraPermissionStatus: jest.fn(), requestCameraPermission: jest.fn() },
  ),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

function renderCamera() {
  const callbacks = { onFrame: jest.fn(), onUnavailable: jest.fn() };
  render(<qrScanner.Camera {...callbacks} />);
  return { ...callbacks, nativeProps: Camera.mock.lastCall?.[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ id: 'back' });
});

describe('requestPermission', () => {
  it('makes no request when access is granted', async () => {
    Camera.getCameraPermissionStatus.mockReturnValue('granted');

    expect(await qrScanner.requestPermission()).toBe(true);
    expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('returns %s when the status is denied and the request gives %s', async (expected, result) => {
    Camera.getCameraPermissionStatus.mockReturnValue('denied');
    Camera.requestCameraPermission.mockResolvedValue(result);

    expect(await qrScanner.requestPermission()).toBe(expected);
  });
});

describe('Camera', () => {
  it('calls onFrame for each code that has text', () => {
    const { onFrame, nativeProps } = renderCamera();

    nativeProps.codeScanner.onCodeScanned([{ value: 'first' }, {}, { value: 'second' }]);

    expect(onFrame.mock.calls).toEqual([['first'], ['second']]);
  });

  it.each([
    [true, 'active'],
    [false, 'background'],
  ])('sets isActive to %s when the app state is %s', (expectedIsActive, currentState) => {
    AppState.currentState = currentState;

    expect(renderCamera().nativeProps.isActive).toBe(expectedIsActive);
  });

  it('calls onUnavailable when the device has no back camera', () => {
    useCameraDevice.mockReturnValue(undefined);

    expect(renderCamera().onUnavailable).toHaveBeenCalledTimes(1);
    expect(Camera).not.toHaveBeenCalled();
  });

  it('calls onUnavailable when the camera fails', () => {
    const { onUnavailable, nativeProps } = renderCamera();

    nativeProps.onError(new Error('device/camera-already-in-use'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
