import { toErrorRecord } from '../../src/core/domain/errors/AppError';
import { describeError } from '../../src/presentation/errors/describeError';
import { UsageError, type CommandResult } from './command';
import { runParseCommand } from './parseCommand';
import { runSyncCommand } from './syncCommand';

const USAGE = `Usage:
  cli parse [--script-type TYPE] [--qr]
  cli sync --database FILE --key-file FILE --server HOST:PORT [--mode own|tor_public|direct_public]
           [--proxy HOST:PORT] [--tls] [--trust-certificate SHA256] [--script-type TYPE] [--gap-limit N]`;

async function runCommand([command, ...args]: string[]): Promise<CommandResult> {
  switch (command) {
    case 'parse':
      return runParseCommand(args);
    case 'sync':
      return runSyncCommand(args);
    default:
      throw new UsageError(USAGE);
  }
}

function toFailure(error: unknown): CommandResult {
  if (error instanceof UsageError) {
    return { exitCode: 1, output: { error: { code: 'usage', message: error.message } } };
  }
  const { code } = toErrorRecord(error);
  if (code === 'unexpected') {
    console.error(error);
  }
  return { exitCode: 1, output: { error: { code, message: describeError(error).message } } };
}

void runCommand(process.argv.slice(2))
  .catch(toFailure)
  .then(({ exitCode, output }) => {
    console.log(JSON.stringify(output, null, 2));
    process.exitCode = exitCode;
  });
