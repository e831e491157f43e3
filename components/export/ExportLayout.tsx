import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ExportLayout(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader title={t('export.title')} />} {...props} />;
}
