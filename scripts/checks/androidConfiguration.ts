import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';
import { z } from 'zod';

import { ALARM_TONE_IDS } from '@/types/alarm';

import { findMissingText, findMissingValues } from './runCheck';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

/** Gradle merges these at build time. */
const MANIFEST_FILES = [
  'android/app/src/main/AndroidManifest.xml',
  'modules/alarm-clock/android/src/main/AndroidManifest.xml',
  'modules/health-rationale/android/src/main/AndroidManifest.xml',
  'modules/sleep-tracking/android/src/main/AndroidManifest.xml',
];
const REQUIRED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_HEALTH',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  'HIGH_SAMPLING_RATE_SENSORS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
  'health.READ_SLEEP',
  'health.WRITE_SLEEP',
].map((name) => `android.permission.${name}`);
const BLOCKED_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
const HEALTH_RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];
const BACKUP_RULES_NAME = 'secure_store_data_extraction_rules';
/** Each entry is a component's name followed by one of its attributes. */
const COMPONENT_ATTRIBUTES = [
  '.MainApplication android:allowBackup=false',
  `.MainApplication android:dataExtractionRules=@xml/${BACKUP_RULES_NAME}`,
  '.AlarmReceiver android:directBootAware=true',
  '.AlarmService android:directBootAware=true',
  '.AlarmService android:foregroundServiceType=systemExempted',
  '.TrackingService android:foregroundServiceType=health|microphone',
  'expo.modules.audio.service.AudioControlsService android:foregroundServiceType=mediaPlayback',
];

// A section with any `include` excludes all else. Device transfers ignore `allowBackup`.
const includeSchema = z.object({ $: z.object({ domain: z.literal('sharedpref') }) });
const sectionSchema = z.tuple([z.object({ include: z.array(includeSchema) })]);
const backupRulesSchema = z.object({
  'data-extraction-rules': z.object({
    'cloud-backup': sectionSchema,
    'device-transfer': sectionSchema,
  }),
});

function findPermissionFailures(manifests: Manifest[]): string[] {
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blockedNames = permissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const requestedNames = permissions
    .map(({ $ }) => $['android:name'])
    .filter((name) => !blockedNames.includes(name));
  return [
    ...findMissingValues('Android permissions', requestedNames, REQUIRED_PERMISSIONS),
    ...findMissingValues('Blocked Android permissions', blockedNames, BLOCKED_PERMISSIONS),
  ];
}

function findComponentFailures(manifests: Manifest[]): string[] {
  const attributes = manifests
    .flatMap((manifest) => manifest.application ?? [])
    .flatMap((application) => [
      application,
      ...(application.service ?? []),
      ...(application.receiver ?? []),
    ])
    // The `application` element of a module has no attributes.
    .filter((component) => '$' in component)
    .flatMap(({ $ }) =>
      Object.entries($).map(([name, value]) => `${$['android:name']} ${name}=${value}`),
    );
  return findMissingValues('Android components', attributes, COMPONENT_ATTRIBUTES);
}

/** Health Connect needs a handler to grant permissions, and a second one would open a chooser. */
function findHealthRationaleFailures(manifests: Manifest[]): string[] {
  const actions = manifests
    .flatMap((manifest) => manifest.application ?? [])
    .flatMap((application) => [
      ...(application.activity ?? []),
      ...(application['activity-alias'] ?? []),
    ])
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? []);
  return HEALTH_RATIONALE_ACTIONS.flatMap((name) => {
    const handlerCount = actions.filter(({ $ }) => $['android:name'] === name).length;
    if (handlerCount === 1) return [];
    return `Android action "${name}": expected 1 handler, found ${handlerCount}.`;
  });
}

async function findBackupRuleFailures(projectDirectory: string): Promise<string[]> {
  const file = `node_modules/expo-secure-store/android/src/main/res/xml/${BACKUP_RULES_NAME}.xml`;
  const rules = await XML.readXMLAsync({ path: path.join(projectDirectory, file) });
  if (backupRulesSchema.safeParse(rules).success) return [];
  return [`${file}: cloud-backup and device-transfer must include only domain "sharedpref".`];
}

async function readManifest(file: string): Promise<Manifest> {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

/** `projectDirectory` is a project on which `expo prebuild` has run. */
export async function findAndroidFailures(projectDirectory: string): Promise<string[]> {
  const manifests = await Promise.all(
    MANIFEST_FILES.map((file) => readManifest(path.join(projectDirectory, file))),
  );
  const rawResources = readdirSync(path.join(projectDirectory, 'android/app/src/main/res/raw'));
  const toneFiles = ALARM_TONE_IDS.map((toneId) => `alarm_${toneId}.wav`);
  return [
    ...findPermissionFailures(manifests),
    ...findComponentFailures(manifests),
    ...findHealthRationaleFailures(manifests),
    ...(await findBackupRuleFailures(projectDirectory)),
    ...findMissingValues('Android res/raw', rawResources, toneFiles),
    ...findMissingText(projectDirectory, {
      'android/app/src/main/AndroidManifest.xml': ['android:scheme="moonwake"'],
      'android/gradle.properties': ['android.minSdkVersion=26', 'expo.sqlite.useSQLCipher=true'],
    }),
  ];
}
