import type { ReactNode } from 'react';

import type { DevControls } from '../devControls';

export function PlaybackSection(_props: { controls: DevControls }): ReactNode {
  return null;
}
