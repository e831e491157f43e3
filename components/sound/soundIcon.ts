import Ionicons from '@expo/vector-icons/Ionicons';

import type { CatalogTrack } from '@/types/media';

import type { IconName } from '../ui/Icon';

function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** An imported sound may name no icon, or one that the app's icon font lacks. */
export function getSoundIcon(track: CatalogTrack | undefined): IconName {
  return track?.icon && isIconName(track.icon) ? track.icon : 'musical-note';
}
