import type { Locator, Page } from 'playwright-core';
import type { DeviceSwitches } from '../../preview/phone/phoneControls';
import type { PreviewSession } from '../../preview/session/PreviewSession';

const COLOR_SCHEMES = ['dark', 'light'] as const;

/** The steps of a scene. `page` and `session` cover what the methods do not. */
export class PhoneDriver {
  constructor(
    readonly page: Page,
    readonly session: PreviewSession,
    private readonly formatScreenshotPath: (suffix: string, colorScheme: string) => string,
  ) {}

  /**
   * Finds the first visible element whose accessibility label or text is `name`. While a sheet or
   * dialog is open, only its content is searched.
   */
  async findElement(name: string | RegExp): Promise<Locator> {
    const dialogs = this.page.locator('[aria-modal="true"]').filter({ visible: true });
    const scope = (await dialogs.count()) > 0 ? dialogs.last() : this.page;
    const matches = scope
      .getByLabel(name, { exact: true })
      .or(scope.getByText(name, { exact: true }));
    return matches.filter({ visible: true }).first();
  }

  /** Taps each element in turn, and waits for the app to be idle after each. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await (await this.findElement(name)).click();
      await this.waitUntilIdle();
    }
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    const fields = this.page.locator('input, textarea').filter({ visible: true });
    await this.page.getByLabel(label).and(fields).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Scrolls whatever is under the centre of the screen. */
  async scrollDown(distance: number): Promise<void> {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 };
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
    await this.waitUntilIdle();
  }

  setSwitches(switches: Partial<DeviceSwitches>): Promise<void> {
    return this.page.evaluate(changes => window.phone.setSwitches(changes), switches);
  }

  setClipboardText(text: string): Promise<void> {
    return this.page.evaluate(value => window.phone.setClipboardText(value), text);
  }

  /** Shows `frames` to the camera in a loop, five per second. */
  showQrFrames(frames: readonly string[]): Promise<void> {
    return this.page.evaluate(values => window.phone.showQrFrames(values), frames);
  }

  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => window.phone.waitUntilIdle());
  }

  /** Saves the screen in both themes. A scene calls it with a `suffix` for extra screenshots. */
  async saveScreenshots(suffix = ''): Promise<void> {
    await this.waitUntilIdle();
    for (const colorScheme of COLOR_SCHEMES) {
      await this.setColorScheme(colorScheme);
      const path = this.formatScreenshotPath(suffix, colorScheme);
      await this.page.screenshot({ path, animations: 'disabled' });
    }
  }

  private async setColorScheme(colorScheme: (typeof COLOR_SCHEMES)[number]): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    // One frame delivers the media query change, and React renders it before the next.
    await this.page.evaluate('new Promise(requestAnimationFrame)');
    await this.page.evaluate('new Promise(requestAnimationFrame)');
  }
}
