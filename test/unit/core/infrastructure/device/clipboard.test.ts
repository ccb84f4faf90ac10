import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../../../src/core/infrastructure/device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

it('reads the text that it wrote', async () => {
  NativeClipboard.setString.mockImplementation(text =>
    NativeClipboard.getString.mockResolvedValue(text),
  );

  clipboard.writeText('txid');

  expect(await clipboard.readText()).toBe('txid');
});

it('returns an empty string for an Android clip without text', async () => {
  NativeClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.readText()).toBe('');
});
