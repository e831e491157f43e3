import {
  focusManager,
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { HISTORY_QUERY_KEY } from '@/hooks/useHistoryQuery';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/i18n';
import type { Services } from '@/services/createServices';
import type { Logger } from '@/types/platform/system';

/** Every failure is logged. A mutation without its own `onError` also shows a toast. */
function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`Query ${query.queryHash} failed.`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => logger.logError('A mutation failed.', error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: {
        networkMode: 'always',
        onError: () => toast.error(i18n.t('common.actionFailed')),
      },
    },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const { history, profile, platform } = services;
  const [queryClient] = useState(() => createQueryClient(platform.logger));

  useEffect(() => {
    const reloadHistory = (): void =>
      void queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] });
    const subscriptions = [
      history.store.subscribe(reloadHistory),
      profile.store.subscribe(reloadHistory),
      platform.appLifecycle.subscribe((isInForeground) => focusManager.setFocused(isInForeground)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [history, profile, platform, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
