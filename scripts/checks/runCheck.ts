import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // app.config.ts requires these for a release bundle. The checks discard their output.
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

/** Returns the standard output. On failure, the error's message includes the standard error. */
export function runExpo(
  program: 'cli' | 'autolinking',
  args: string[],
  directory = PROJECT_DIRECTORY,
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prints each failure that `findFailures` returns, and sets the exit code to 1 if there is any. */
export async function runCheck(
  successMessage: string,
  findFailures: (temporaryDirectory: string) => string[] | Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'moonwake-check-'));
  try {
    const failures = await findFailures(temporaryDirectory);
    if (failures.length > 0) throw new Error(failures.join('\n'));
    console.log(successMessage);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Returns one failure message for each of `expectedValues` that `actualValues` lacks. */
export function findMissingValues(
  subject: string,
  actualValues: unknown[],
  expectedValues: string[],
): string[] {
  return expectedValues
    .filter((value) => !actualValues.includes(value))
    .map((value) => `${subject}: missing "${value}".`);
}

/** `expectedTextByFile` maps a path relative to `directory` to substrings that it must contain. */
export function findMissingText(
  directory: string,
  expectedTextByFile: Record<string, string[]>,
): string[] {
  return Object.entries(expectedTextByFile).flatMap(([file, expectedValues]) => {
    const text = readFileSync(path.join(directory, file), 'utf8');
    const actualValues = expectedValues.filter((value) => text.includes(value));
    return findMissingValues(file, actualValues, expectedValues);
  });
}
