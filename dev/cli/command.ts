import { parseArgs, type ParseArgsConfig } from 'node:util';
import { SINGLE_KEY_SCRIPT_TYPES, type ScriptType } from '../../src/core/domain/descriptor/types';

export interface CommandResult {
  readonly exitCode: 0 | 1;
  /** Printed as one JSON value. */
  readonly output: unknown;
}

export class UsageError extends Error {}

export function parseOptions<Config extends ParseArgsConfig>(
  config: Config,
): ReturnType<typeof parseArgs<Config>>['values'] {
  try {
    return parseArgs(config).values;
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

export function requireOption(name: string, value: string | undefined): string {
  if (value === undefined) {
    throw new UsageError(`--${name} is required`);
  }
  return value;
}

export function parseChoice<Choice extends string>(
  name: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value);
  if (choice === undefined) {
    throw new UsageError(`--${name} must be one of ${choices.join(', ')}, received ${value}`);
  }
  return choice;
}

export function parseScriptTypeOption(value: string | undefined): ScriptType | undefined {
  return value === undefined
    ? undefined
    : parseChoice<ScriptType>('script-type', value, [...SINGLE_KEY_SCRIPT_TYPES, 'multi']);
}
