import { findForbiddenModules } from './forbiddenModules';
import { compileToBytecode, runOnHermes } from './hermes';
import { buildBundle, type Platform } from './metro';

const ENTRY_FILE = 'index.js';
const NO_BINARY_NOTICE = `skipped, no Hermes binary for ${process.platform}-${process.arch}`;

async function checkReleaseBundle(platform: Platform): Promise<void> {
  const { code, modulePaths } = await buildBundle(ENTRY_FILE, platform);
  // A change in Metro's path format would otherwise make the next check pass for any bundle.
  if (!modulePaths.includes(ENTRY_FILE)) {
    throw new Error(`modulePaths of the ${platform} bundle does not contain ${ENTRY_FILE}`);
  }
  const forbiddenModules = findForbiddenModules(modulePaths);
  if (forbiddenModules.length > 0) {
    throw new Error(`the ${platform} bundle contains:\n${forbiddenModules.join('\n')}`);
  }
  const byteCount = await compileToBytecode(code);
  const bytecode = byteCount === null ? NO_BINARY_NOTICE : `${(byteCount / 1e6).toFixed(2)} MB`;
  console.log(`${platform}: ${modulePaths.length} modules, bytecode ${bytecode}`);
}

async function checkBundles(): Promise<void> {
  await checkReleaseBundle('android');
  await checkReleaseBundle('ios');
  const output = await runOnHermes('dev/bundle/vm/checks.ts');
  console.log(`Hermes VM:\n${output?.trimEnd() ?? NO_BINARY_NOTICE}`);
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
