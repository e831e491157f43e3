import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { Mix } from '@/types/mix';

import { MixNameForm } from './MixNameForm';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Confirmation } from '../ui/Confirmation';
import { ListRow } from '../ui/ListRow';

interface MixOptionsSheetProps {
  mix: Mix;
  isReadOnly: boolean;
  onClose(): void;
}

export function MixOptionsSheet({ mix, isReadOnly, onClose }: MixOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mixes } = useServices();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  async function renameMix(name: string): Promise<void> {
    await mixes.updateMix(mix.id, { name });
    onClose();
  }

  return (
    <BottomSheet title={mix.name} onClose={onClose}>
      {step === 'menu' && (
        <>
          {isReadOnly ? (
            <Banner icon="lock-closed-outline" message={t('mixer.list.readOnly')} />
          ) : (
            <ListRow
              icon="create-outline"
              title={t('mixer.list.rename')}
              onPress={() => setStep('rename')}
            />
          )}
          <ListRow
            icon="trash-outline"
            title={t('common.delete')}
            onPress={() => setStep('delete')}
          />
        </>
      )}
      {step === 'rename' && (
        <MixNameForm initialName={mix.name} submitLabel={t('common.save')} onSubmit={renameMix} />
      )}
      {step === 'delete' && (
        <Confirmation
          message={t('mixer.list.deleteMessage', { name: mix.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => mixes.deleteMix(mix.id)}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}
