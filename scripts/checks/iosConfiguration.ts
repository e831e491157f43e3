import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { ALARM_TONE_IDS } from '@/types/alarm';

import { findMissingText, findMissingValues } from './runCheck';

const USAGE_DESCRIPTION_KEYS = [
  'NSAlarmKitUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];
const ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  'com.apple.developer.usernotifications.time-sensitive',
  'com.apple.security.application-groups',
];

function getEnabledKeys(dictionary: Record<string, unknown>): string[] {
  return Object.keys(dictionary).filter((key) => dictionary[key]);
}

/** `projectDirectory` is a project on which `expo prebuild` has run. */
export function findIosFailures(projectDirectory: string): string[] {
  const appDirectory = path.join(projectDirectory, 'ios/Moonwake');
  const info = plist.parse(readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8'));
  const entitlements = plist.parse(
    readFileSync(path.join(appDirectory, 'Moonwake.entitlements'), 'utf8'),
  );
  const promptFiles = readdirSync(path.join(projectDirectory, 'locales/native')).map(
    (name) => `ios/Moonwake/Supporting/${path.basename(name, '.json')}.lproj/InfoPlist.strings`,
  );
  const toneResources = ALARM_TONE_IDS.map((toneId) => `alarm_${toneId}.wav in Resources`);

  return [
    ...findMissingValues('UIBackgroundModes', info.UIBackgroundModes ?? [], ['audio']),
    ...findMissingValues('Info.plist', getEnabledKeys(info), [
      ...USAGE_DESCRIPTION_KEYS,
      'NSSupportsLiveActivities',
      'UIApplicationSceneManifest',
    ]),
    ...findMissingValues('Moonwake.entitlements', getEnabledKeys(entitlements), ENTITLEMENTS),
    ...findMissingText(projectDirectory, {
      ...Object.fromEntries(promptFiles.map((file) => [file, USAGE_DESCRIPTION_KEYS])),
      'ios/Moonwake.xcodeproj/project.pbxproj': [...toneResources, 'ExpoWidgetsTarget'],
      'ios/Podfile.properties.json': ['"expo.sqlite.useSQLCipher": "true"'],
      // iOS has no configuration for backup exclusion; it is a file attribute set at run time.
      'modules/sleep-tracking/ios/NoBackupDirectory.swift': ['isExcludedFromBackup = true'],
    }),
  ];
}
