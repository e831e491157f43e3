import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenSignIn } from '@/hooks/useOpenSignIn';
import { useServices } from '@/hooks/useServices';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const openSignIn = useOpenSignIn();
  const email = useStore(account.store, (state) => state.account?.email);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (email === undefined) {
    return (
      <Card title={t('account.title')}>
        <ListRow
          icon="person-outline"
          title={t('account.signIn')}
          subtitle={t('account.signInHint')}
          onPress={() => openSignIn()}
        />
      </Card>
    );
  }
  return (
    <Card title={t('account.title')}>
      <ListRow icon="person-outline" title={email} subtitle={t('account.signedIn')} />
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="person-remove-outline"
        title={t('account.delete.action')}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={account.signOut}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteAccountSheet onSignInRequired={openSignIn} onClose={closeSheet} />
      )}
    </Card>
  );
}
