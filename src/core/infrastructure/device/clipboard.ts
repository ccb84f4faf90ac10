import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../application/ports/deviceServices';

export const clipboard: Clipboard = {
  async readText() {
    const text = await NativeClipboard.getString();
    // Android returns the text "null" for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },
  writeText: text => NativeClipboard.setString(text),
};
