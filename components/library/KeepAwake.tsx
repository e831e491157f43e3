import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function KeepAwake(): null {
  // Releasing rejects if the activity has already been destroyed, when there is nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
