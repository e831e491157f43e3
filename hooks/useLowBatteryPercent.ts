import { useQuery } from '@tanstack/react-query';

import { getLowBatteryPercent } from '@/domain/tracking/batteryWarning';

import { useServices } from './useServices';

/** Android reports few level changes as events. Polling pauses in the background. */
const POLL_INTERVAL_MS = 3000;

/** Null when the battery needs no warning. */
export function useLowBatteryPercent(): number | null {
  const { battery } = useServices().platform;
  const { data: status } = useQuery({
    queryKey: ['battery'],
    queryFn: battery.getStatus,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return status ? getLowBatteryPercent(status) : null;
}
