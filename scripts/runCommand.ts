import path from 'node:path';
import { parseArgs } from 'node:util';

/** npm runs scripts in the package root and keeps the user's directory in `INIT_CWD`. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

/**
 * Calls `run` with the command's positional arguments, as typed. Without arguments, or when `run`
 * throws, it prints one line to stderr and sets the exit code to 1.
 */
export async function runCommand(
  usage: string,
  run: (paths: string[]) => void | Promise<void>,
): Promise<void> {
  try {
    const { positionals } = parseArgs({ args: process.argv.slice(2), allowPositionals: true });
    if (positionals.length === 0) throw new Error(`Usage: ${usage}`);
    await run(positionals);
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(message.replace(/\s*\n\s*/g, ' '));
    process.exitCode = 1;
  }
}
