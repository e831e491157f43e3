import type { ReactNode } from 'react';

import type { DevControls } from '../devControls';

export function AccountSection(_props: { controls: DevControls }): ReactNode {
  return null;
}
