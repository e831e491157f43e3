import path from 'node:path';

/** npm runs a script in its package directory; `INIT_CWD` is where the user ran npm. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), argumentPath);
}

/** Runs a command and reports a failure by its message and exit code 1, without a stack trace. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  }
}
