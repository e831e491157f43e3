import { PERMISSION_NAMES } from '@/types/platform/system';
import type { ReactNode } from 'react';

import { MenuChoice } from './MenuChoice';
import type { FakeServices } from '../fakes/createFakeServices';

export function PhoneSection({
  fakes: { conditions, permissions },
}: {
  fakes: FakeServices;
}): ReactNode {
  return (
    <>
      <MenuChoice
        title="Network"
        store={conditions}
        field="isOnline"
        options={{ Online: true, Offline: false }}
      />
      <MenuChoice
        title="Battery"
        store={conditions}
        field="batteryPercent"
        options={{ '80%': 80, '18%': 18 }}
      />
      <MenuChoice
        title="Charger"
        store={conditions}
        field="isCharging"
        options={{ Unplugged: false, Charging: true }}
      />
      {PERMISSION_NAMES.map((name) => (
        <MenuChoice
          key={name}
          title={`${name} permission`}
          store={permissions.state}
          field={name}
          options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
        />
      ))}
      <MenuChoice
        title="Alarm problem"
        store={conditions}
        field="alarmProblem"
        options={{
          None: null,
          'Not allowed': 'alarmsDenied',
          'Low volume': 'volumeLow',
          'Silent mode': 'silentModeApplies',
        }}
      />
      <MenuChoice
        title="Locked screen"
        store={conditions}
        field="needsMicrophoneWhenLocked"
        options={{ 'Like Android': false, 'Like iOS': true }}
      />
    </>
  );
}
