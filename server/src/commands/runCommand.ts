import path from 'node:path';

import { getErrorMessage } from '../errors.ts';

/** Runs an entry point, and reports a failure as one line with a non-zero exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error).replace(/\s*[\r\n]\s*/g, ' '));
    process.exit(1);
  }
}

/** npm runs scripts in the package directory and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argumentPath);
}

/** The listeners stay registered, because npm forwards a signal that its process group also got. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
