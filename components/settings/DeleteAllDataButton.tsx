import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnvironment } from '@/hooks/useEnvironment';
import { useHealthStoreName } from '@/hooks/useHealthStoreName';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DeleteAllDataButton(): ReactNode {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const { runtime } = useEnvironment();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message', { storeName })}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={runtime.deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
