import { listStarterMixes } from '@/services/mixes/starterMixes';
import type { PlayableMix } from '@/types/mix';

import { useCatalog } from './useCatalog';

/** Until the catalog has loaded once, only the mixes of bundled sounds. */
export function useStarterMixes(): PlayableMix[] {
  const tracksById = useCatalog((state) => state.tracksById);
  return listStarterMixes().filter(({ layers }) =>
    layers.every(({ trackId }) => tracksById.has(trackId)),
  );
}
