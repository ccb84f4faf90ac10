import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { BrowserContext, Page } from 'playwright-core';
import { formatPhonePath } from '../../preview/phone/phoneControls';
import { PhoneDriver } from './PhoneDriver';
import type { Scene } from './Scene';
import type { SessionFactory } from './SessionFactory';

const STEP_TIMEOUT_MS = 30_000;
/** react-native-modal logs these under react-native-web only. */
const IGNORED_CONSOLE_ERRORS = /BackHandler is not supported|Accessing element\.ref/;

export const LAYOUTS = {
  regular: { width: 390, height: 844, fontScale: 1 },
  small: { width: 320, height: 568, fontScale: 1 },
  wide: { width: 430, height: 932, fontScale: 1 },
  'large-text': { width: 390, height: 844, fontScale: 2 },
};

export type LayoutName = keyof typeof LAYOUTS;

export interface CaptureContext {
  readonly browserContext: BrowserContext;
  readonly sessionFactory: SessionFactory;
  readonly outputDirectory: string;
}

/** Saves the scene's screenshots, and returns its console errors and the reason it failed, if any. */
export async function captureScene(
  scene: Scene,
  layoutName: LayoutName,
  { browserContext, sessionFactory, outputDirectory }: CaptureContext,
): Promise<string[]> {
  const { width, height, fontScale } = LAYOUTS[layoutName];
  const formatScreenshotPath = (suffix: string, ending: string): string => {
    const parts = [scene.name, suffix, layoutName === 'regular' ? '' : layoutName, ending];
    return join(outputDirectory, `${parts.filter(Boolean).join('-')}.png`);
  };
  const page = await browserContext.newPage();
  await page.setViewportSize({
    width,
    height: layoutName === 'regular' ? (scene.height ?? height) : height,
  });
  const problems = collectConsoleErrors(page);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);

  try {
    await rm(formatScreenshotPath('', 'failed'), { force: true });
    await sessionFactory.useSession(scene, async (session, sessionId) => {
      const phone = new PhoneDriver(page, session, formatScreenshotPath);
      try {
        await page.goto(formatPhonePath({ sessionId, fontScale, switches: scene.switches }));
        await phone.waitUntilIdle();
        await scene.runSteps?.(phone);
        await phone.saveScreenshots();
      } catch (error) {
        await page.screenshot({ path: formatScreenshotPath('', 'failed') });
        throw error;
      } finally {
        await page.close();
      }
    });
  } catch (error) {
    problems.add(`failed: ${error instanceof Error ? error.stack : error}`);
    await page.close();
  }
  return [...problems];
}

function collectConsoleErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on('pageerror', error => errors.add(`uncaught: ${error.stack}`));
  page.on('console', message => {
    if (message.type() === 'error' && !IGNORED_CONSOLE_ERRORS.test(message.text())) {
      errors.add(`console: ${message.text()}`);
    }
  });
  return errors;
}
