import type { ReactNode } from 'react';

import type { TimePickerProps } from '@/types/platform/pickers';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { TimeField } from './TimeField';

interface TimeRowProps extends Pick<TimePickerProps, 'label' | 'value' | 'onChange'> {
  icon: IconName;
}

export function TimeRow({ icon, ...fieldProps }: TimeRowProps): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={fieldProps.label}
      trailing={<TimeField size="compact" {...fieldProps} />}
    />
  );
}
