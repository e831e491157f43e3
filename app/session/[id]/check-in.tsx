import type { ReactNode } from 'react';

import { MorningCheckIn } from '@/components/sleep/MorningCheckIn';
import { SessionLoader } from '@/components/sleep/SessionLoader';

export default function CheckInScreen(): ReactNode {
  return <SessionLoader>{({ session }) => <MorningCheckIn session={session} />}</SessionLoader>;
}
