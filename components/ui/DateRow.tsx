import type { ReactNode } from 'react';

import { useEnvironment } from '@/hooks/useEnvironment';
import { useFormatter } from '@/hooks/useFormatter';
import type { DatePickerProps } from '@/types/platform/pickers';

import { ListRow } from './ListRow';

type DateRowProps = Pick<DatePickerProps, 'label' | 'value' | 'maximumDate' | 'onChange'>;

export function DateRow(props: DateRowProps): ReactNode {
  const { DatePicker } = useEnvironment().components;
  const { locale, formatDate } = useFormatter();
  const picker = (
    <DatePicker {...props} valueText={formatDate(props.value, 'dayMonthYear')} locale={locale} />
  );
  return <ListRow icon="calendar-outline" title={props.label} trailing={picker} />;
}
