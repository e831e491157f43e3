import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { findMissingText, findMissingValues } from './runCheck';

const INFO_FILE = 'targets/watch/Info.plist';

/** `projectDirectory` is a project on which `expo prebuild` has run. */
export function findWatchFailures(projectDirectory: string): string[] {
  const info = plist.parse(readFileSync(path.join(projectDirectory, INFO_FILE), 'utf8'));
  return [
    ...findMissingValues('WKBackgroundModes', info.WKBackgroundModes ?? [], ['alarm']),
    ...findMissingText(projectDirectory, {
      'ios/Moonwake.xcodeproj/project.pbxproj': [
        'MoonwakeWatch.app in Embed Watch Content',
        `INFOPLIST_FILE = ../${INFO_FILE};`,
        'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.moonwake;',
        'PRODUCT_BUNDLE_IDENTIFIER = app.moonwake.watch;',
        'SDKROOT = watchos;',
      ],
      'ios/.targets/MoonwakeWatch/generated.entitlements': [
        'com.apple.developer.usernotifications.time-sensitive',
      ],
    }),
  ];
}
