import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { PROJECT_ROOT } from '../node/projectRoot';
import { buildBundle } from './metro';
import { runProcess } from '../node/runProcess';

const COMPILER_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const VM_DIRECTORY = 'node_modules/hermes-engine-cli';
const GLOBALS_FILE = path.join(__dirname, 'vm/globals.ts');

/** Returns null on a host for which the Hermes packages have no binaries, such as Linux on Arm. */
function findBinary(packageDirectory: string, name: string): string | null {
  const binaryPathByHost: Record<string, string> = {
    'linux-x64': `linux64-bin/${name}`,
    'darwin-x64': `osx-bin/${name}`,
    'darwin-arm64': `osx-bin/${name}`,
    'win32-x64': `win64-bin/${name}.exe`,
  };
  const binaryPath = binaryPathByHost[`${process.platform}-${process.arch}`];
  return binaryPath === undefined ? null : path.join(PROJECT_ROOT, packageDirectory, binaryPath);
}

/** Compiles with React Native's hermesc. Returns the bytecode size, or null without a binary. */
export async function compileToBytecode(code: string): Promise<number | null> {
  const compiler = findBinary(COMPILER_DIRECTORY, 'hermesc');
  if (compiler === null) {
    return null;
  }
  const directory = createTemporaryDirectory('bundle-');
  const sourceFile = path.join(directory, 'bundle.js');
  const bytecodeFile = path.join(directory, 'bundle.hbc');
  await writeFile(sourceFile, code);
  await runProcess(compiler, ['-w', '-O', '-emit-binary', '-out', bytecodeFile, sourceFile]);
  return (await stat(bytecodeFile)).size;
}

/**
 * Bundles `entryFile` with Metro and runs it on the Hermes VM, after `vm/globals.ts` and the
 * script `prelude`. Like index.js, `entryFile` imports src/polyfills.ts itself. Returns what it
 * wrote with `console.log`, or null without a binary. Rejects on an uncaught exception or an
 * unhandled rejection.
 */
export async function runOnHermes(entryFile: string, prelude: string = ''): Promise<string | null> {
  const vm = findBinary(VM_DIRECTORY, 'hermes');
  if (vm === null) {
    return null;
  }
  const globals = await buildBundle(GLOBALS_FILE, 'android');
  const program = await buildBundle(entryFile, 'android');
  const directory = createTemporaryDirectory('bundle-');
  const sourceFile = path.join(directory, 'bundle.js');
  await writeFile(sourceFile, `${globals.code}\n${prelude}\n${program.code}`);
  return runProcess(vm, ['-w', '-O', '-Xmicrotask-queue', sourceFile]);
}
