import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPORT_FORMATS, type ExportFormat } from '@/types/export';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { OptionList } from '../ui/OptionList';
import { TextField } from '../ui/TextField';

const MAX_NAME_LENGTH = 80;

interface FormatCardProps {
  format: ExportFormat;
  patientName: string;
  onChangeFormat(format: ExportFormat): void;
  onChangePatientName(name: string): void;
}

export function FormatCard({
  format,
  patientName,
  onChangeFormat,
  onChangePatientName,
}: FormatCardProps): ReactNode {
  const { t } = useTranslation();
  const options = EXPORT_FORMATS.map((value) => ({
    value,
    label: t(`export.formats.${value}.title`),
    description: t(`export.formats.${value}.description`),
  }));
  return (
    <Card>
      <OptionList
        label={t('export.format')}
        options={options}
        value={format}
        onChange={onChangeFormat}
      />
      {format === 'pdf' && (
        <>
          <Divider />
          <TextField
            label={t('export.patientName')}
            value={patientName}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={onChangePatientName}
          />
        </>
      )}
    </Card>
  );
}
