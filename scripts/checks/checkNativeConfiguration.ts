import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findAndroidFailures } from './androidConfiguration';
import { findIosFailures } from './iosConfiguration';
import { findMissingValues, PROJECT_DIRECTORY, runCheck, runExpo } from './runCheck';
import { findWatchFailures } from './watchConfiguration';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'locales',
  'modules',
  'package.json',
  'targets',
];
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');
const autolinkingSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

/** Prebuild runs on a copy, because it rewrites package.json and adds files to targets/. */
function copyProject(destination: string): void {
  const names = readdirSync(PROJECT_DIRECTORY).filter((name) => PREBUILD_INPUTS.includes(name));
  for (const name of names) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(destination, name), { recursive: true });
  }
  const packagesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(packagesDirectory, path.join(destination, 'node_modules'), 'junction');
}

function findUnlinkedModules(platform: 'apple' | 'android', sourceDirectory: string): string[] {
  const output = runExpo('autolinking', ['resolve', '--platform', platform, '--json']);
  const linkedNames = autolinkingSchema
    .parse(JSON.parse(output))
    .modules.map(({ packageName }) => packageName);
  const localNames = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name)
    .filter((name) => readdirSync(path.join(MODULES_DIRECTORY, name)).includes(sourceDirectory));
  return findMissingValues(`Autolinked ${platform} modules`, linkedNames, localNames);
}

void runCheck('The iOS and Android configuration is complete.', async (projectCopy) => {
  copyProject(projectCopy);
  runExpo('cli', ['prebuild', '--no-install'], projectCopy);
  return [
    ...findIosFailures(projectCopy),
    ...findWatchFailures(projectCopy),
    ...(await findAndroidFailures(projectCopy)),
    ...findUnlinkedModules('apple', 'ios'),
    ...findUnlinkedModules('android', 'android'),
  ];
});
