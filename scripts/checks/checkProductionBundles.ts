import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findMissingValues, runCheck, runExpo } from './runCheck';

const PLATFORMS = ['ios', 'android'];
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(path.join(bundleDirectory, name), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

function findBundleFailures(outputDirectory: string, platform: string): string[] {
  const sources = readSources(path.join(outputDirectory, '_expo/static/js', platform));
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  return [
    // Confirms that sources are relative to the project root, which the filter above assumes.
    ...findMissingValues(`${platform} bundle`, sources, ['/index.ts']),
    ...developmentSources.map((source) => `${platform} bundle: contains "${source}".`),
  ];
}

void runCheck('The iOS and Android bundles contain nothing from dev/.', (outputDirectory) => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('cli', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  return PLATFORMS.flatMap((platform) => findBundleFailures(outputDirectory, platform));
});
