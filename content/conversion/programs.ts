import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface ProgramOutput {
  stdout: string;
  stderr: string;
}

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a system program without a shell. A failure is reported with the last line of stderr. */
export function runProgram(program: string, args: string[]): Promise<ProgramOutput> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { maxBuffer: MAX_OUTPUT_BYTES }, (error, stdout, stderr) => {
      if (!error) return resolve({ stdout, stderr });
      if (error.code === 'ENOENT') return reject(new Error(`${program} was not found on PATH`));
      const reason = stderr.trim().split('\n').at(-1) || (error.signal ?? error.code);
      reject(new Error(`${program} failed: ${reason}`, { cause: error }));
    });
  });
}

export async function runWithTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'moonwake-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
