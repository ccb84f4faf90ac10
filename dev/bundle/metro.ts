import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { PROJECT_ROOT } from '../node/projectRoot';
import { runProcess } from '../node/runProcess';

export type Platform = 'android' | 'ios';

interface Bundle {
  readonly code: string;
  /** Every module of the bundle, relative to the project root and with `/` as separator. */
  readonly modulePaths: readonly string[];
}

/** Runs `react-native bundle` with the options of a Gradle or Xcode release build for Hermes. */
export async function buildBundle(entryFile: string, platform: Platform): Promise<Bundle> {
  const directory = createTemporaryDirectory('bundle-');
  const bundleFile = path.join(directory, 'bundle.js');
  const sourceMapFile = path.join(directory, 'bundle.map');
  await runProcess(process.execPath, [
    path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    ...['--entry-file', entryFile],
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundleFile],
    ...['--sourcemap-output', sourceMapFile],
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(sourceMapFile, 'utf8'));
  return {
    code: await readFile(bundleFile, 'utf8'),
    modulePaths: sourceMap.sources.map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    ),
  };
}
