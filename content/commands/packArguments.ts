import { resolveArgumentPath } from './runCommand';
import { DEFAULT_PACK_DIRECTORY } from '../pack/packFiles';

/** `parseArgs` options of the commands that work on a pack. Use with `allowPositionals`. */
export const PACK_OPTIONS = {
  output: { type: 'string' },
  only: { type: 'string', multiple: true },
} as const;

export interface PackArguments {
  outputDirectory: string;
  onlyIds?: string[];
}

/** Accepts both `--only a b` and `--only a --only b`. */
export function resolvePackArguments(
  { output, only }: { output?: string; only?: string[] },
  positionals: string[],
): PackArguments {
  if (!only && positionals.length > 0) {
    throw new Error(`Unexpected argument "${positionals[0]}"; select tracks with --only <id>...`);
  }
  return {
    outputDirectory: output ? resolveArgumentPath(output) : DEFAULT_PACK_DIRECTORY,
    onlyIds: only && [...only, ...positionals],
  };
}
