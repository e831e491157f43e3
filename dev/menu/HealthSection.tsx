import type { ReactNode } from 'react';

import type { DevControls } from '../devControls';

export function HealthSection(_props: { controls: DevControls }): ReactNode {
  return null;
}
