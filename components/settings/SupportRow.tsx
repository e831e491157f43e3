import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnvironment } from '@/hooks/useEnvironment';
import { useLimits } from '@/hooks/useLimits';
import { buildSupportEmailUrl } from '@/services/account/supportEmail';

import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { configuration, urlOpener } = useEnvironment().platform;
  const limits = useLimits();
  const [isAddressShown, setIsAddressShown] = useState(false);
  const contact = useMutation({
    mutationFn: () => urlOpener.open(buildSupportEmailUrl(configuration, limits)),
    onError: () => setIsAddressShown(true),
  });
  const title = t(
    limits.hasPrioritySupport ? 'settings.support.priorityTitle' : 'settings.support.title',
  );
  return (
    <>
      <ListRow
        icon="mail-outline"
        title={title}
        subtitle={t('settings.support.hint')}
        onPress={contact.mutate}
      />
      {isAddressShown && (
        <BottomSheet title={title} onClose={() => setIsAddressShown(false)}>
          <Text color="textSecondary">{t('settings.support.noMailApp')}</Text>
          <Card>
            <Text selectable variant="titleSmall" align="center">
              {configuration.supportEmail}
            </Text>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
