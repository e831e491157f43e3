import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CreditsPage } from '@/components/legal/CreditsPage';
import { PolicyPage } from '@/components/legal/PolicyPage';

export default function LegalScreen(): ReactNode {
  const { page } = useLocalSearchParams<{ page: string }>();
  if (page === 'terms' || page === 'privacy') return <PolicyPage policy={page} />;
  return page === 'credits' ? <CreditsPage /> : <Redirect href="/+not-found" />;
}
