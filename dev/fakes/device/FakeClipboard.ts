import type { Clipboard } from '../../../src/core/application/ports/deviceServices';

export class FakeClipboard implements Clipboard {
  text = '';

  async readText(): Promise<string> {
    return this.text;
  }

  writeText(text: string): void {
    this.text = text;
  }
}
