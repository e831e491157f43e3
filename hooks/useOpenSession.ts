import { useRouter } from 'expo-router';

import type { EndedSession } from '@/types/sleep';

export function useOpenSession(): (session: Pick<EndedSession, 'id'>) => void {
  const router = useRouter();
  return ({ id }) => router.navigate(`/session/${id}`);
}
