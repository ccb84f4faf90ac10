import { act, screen, waitFor } from '@testing-library/react-native';
import { encodeUrFrames } from '../../dev/fakes/qrFrames';
import { TEST_VECTOR_PHRASE } from '../../dev/fakes/secretVectors';
import { BIP84_RECEIVE_ADDRESSES, BIP84_ZPUB } from '../../dev/fakes/sampleKeys';
import { renderApp } from '../support/renderApp';
import {
  getFieldText,
  KEY_FIELD_LABEL,
  pressControls,
  SECRET_MESSAGE,
} from '../support/userActions';
import { openAddWallet, PREVIEW_HEADING, segwit } from './addWalletSetup';

async function scanFrames(app, frames) {
  await waitFor(() => expect(app.device.qrScanner.isScanning).toBe(true));
  act(() => frames.forEach(frame => app.device.qrScanner.emitFrame(frame)));
}

describe('the scanner', () => {
  it('shows the progress of an animated code, then the preview', async () => {
    const app = await openAddWallet();
    const [firstFrame, ...otherFrames] = encodeUrFrames(BIP84_ZPUB, { fragmentLength: 40 });
    await pressControls('Scan QR');

    await scanFrames(app, [firstFrame]);
    expect(screen.getByText(/Hold still, \d+% read/)).toBeOnTheScreen();
    await scanFrames(app, otherFrames);

    expect(await screen.findByLabelText(BIP84_RECEIVE_ADDRESSES[0])).toBeOnTheScreen();
  });

  it('delivers only the first result', async () => {
    const app = await openAddWallet();
    const previewImport = jest.spyOn(app.services.walletImport, 'previewImport');
    await pressControls('Scan QR');

    await scanFrames(app, [BIP84_ZPUB, BIP84_ZPUB, segwit.extendedKey]);

    await screen.findByText(PREVIEW_HEADING);
    expect(previewImport.mock.calls).toEqual([[BIP84_ZPUB, undefined]]);
  });

  it('stops the camera at a secret', async () => {
    const app = await openAddWallet();
    await pressControls('Scan QR');

    await scanFrames(app, [TEST_VECTOR_PHRASE]);

    expect(screen.getByText(SECRET_MESSAGE)).toBeOnTheScreen();
    expect(app.device.qrScanner.isScanning).toBe(false);
  });

  it('keeps an unrecognised code out of the key field', async () => {
    const app = await openAddWallet();
    await pressControls('Scan QR');

    await scanFrames(app, ['WIFI:S:home;P:hunter2;;']);

    expect(await screen.findByText(/No descriptor or extended public key/)).toBeOnTheScreen();
    expect(getFieldText(KEY_FIELD_LABEL)).toBe('');
  });

  it('asks for the camera again on return from the system settings', async () => {
    const app = await openAddWallet();
    app.device.qrScanner.isPermissionGranted = false;
    await pressControls('Scan QR');
    await screen.findByText('Camera access is off');

    await pressControls('Open settings');
    app.device.qrScanner.isPermissionGranted = true;
    act(() => app.device.appLifecycle.setStatus('active'));

    await waitFor(() => expect(app.device.qrScanner.isScanning).toBe(true));
    expect(app.device.systemSettings.openCount).toBe(1);
  });

  it('accepts pasted text when there is no camera', async () => {
    const app = await renderApp();
    app.device.qrScanner.isCameraAvailable = false;
    app.device.clipboard.text = BIP84_ZPUB;
    await pressControls('Scan QR');
    await screen.findByText('No camera is available');

    await pressControls('Paste instead');

    expect(await screen.findByText(PREVIEW_HEADING)).toBeOnTheScreen();
  });

  it('reports a clipboard that cannot be read', async () => {
    const app = await renderApp();
    app.device.qrScanner.isCameraAvailable = false;
    jest.spyOn(app.device.clipboard, 'readText').mockRejectedValue(new Error('read failed'));
    await pressControls('Scan QR');
    await screen.findByText('No camera is available');

    await pressControls('Paste instead');

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
  });
});
