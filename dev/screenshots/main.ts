import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { launchChromium } from '../node/launchChromium';
import {
  type CaptureContext,
  captureScene,
  type LayoutName,
  LAYOUTS,
} from './harness/captureScene';
import { loadScenes } from './harness/loadScenes';
import type { Scene } from './harness/Scene';
import { servePhonePage } from './harness/servePhonePage';
import { SessionFactory } from './harness/SessionFactory';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const CONCURRENT_PAGE_COUNT = 2;
const MAX_PROBLEM_LENGTH = 700;
const MAIN_LAYOUT_NAMES: readonly string[] = ['regular', 'small', 'large-text'];

interface Capture {
  readonly scene: Scene;
  readonly layoutName: LayoutName;
}

function reportProblem(subject: string, problem: unknown): void {
  console.error(`PROBLEM ${subject}: ${String(problem).slice(0, MAX_PROBLEM_LENGTH)}`);
  process.exitCode = 1;
}

/** `namePrefixes` is a comma-separated list. */
function listCaptures(namePrefixes: string, onlyLayoutName: string | undefined): Capture[] {
  const layoutNames = Object.keys(LAYOUTS) as LayoutName[];
  return loadScenes(reportProblem)
    .filter(scene => namePrefixes.split(',').some(prefix => scene.name.startsWith(prefix)))
    .flatMap(scene => layoutNames.map(layoutName => ({ scene, layoutName })))
    .filter(({ scene, layoutName }) =>
      onlyLayoutName === undefined
        ? (scene.isMain ? MAIN_LAYOUT_NAMES : ['regular']).includes(layoutName)
        : layoutName === onlyLayoutName,
    );
}

async function drainQueue(queue: Capture[], context: CaptureContext): Promise<void> {
  for (let capture = queue.shift(); capture !== undefined; capture = queue.shift()) {
    const subject = `${capture.scene.name} (${capture.layoutName})`;
    const problems = await captureScene(capture.scene, capture.layoutName, context);
    problems.forEach(problem => reportProblem(subject, problem));
    if (problems.length === 0) {
      console.log(`ok ${subject}`);
    }
  }
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, layout: { type: 'string' }, port: { type: 'string' } },
  });
  const queue = listCaptures(values.only ?? '', values.layout);
  if (queue.length === 0) {
    throw new Error(`no scene matches --only ${values.only} and --layout ${values.layout}`);
  }

  const dataDirectory = createTemporaryDirectory('satglass-screenshots-');
  const sessionFactory = new SessionFactory(dataDirectory);
  const server = await servePhonePage(dataDirectory, Number(values.port ?? 0), sessionId =>
    sessionFactory.sessions.get(sessionId),
  );
  const browser = await launchChromium();
  const runWorker = async (): Promise<void> => {
    const browserContext = await browser.newContext({
      baseURL: server.baseUrl,
      deviceScaleFactor: 2,
      colorScheme: 'dark',
    });
    // A blank tab keeps the window open between scenes, and a tab opens faster than a window.
    await browserContext.newPage();
    await drainQueue(queue, { browserContext, sessionFactory, outputDirectory: OUTPUT_DIRECTORY });
  };
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runWorker));
  await browser.close();
  await server.close();
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots().then(
  () => process.exit(),
  error => {
    console.error(error);
    process.exit(1);
  },
);
