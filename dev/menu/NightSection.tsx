import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import type { ReactNode } from 'react';

import { MenuAction } from './MenuAction';
import { MenuChoice } from './MenuChoice';
import { MenuGroup } from './MenuGroup';
import type { DevControls } from '../devControls';

const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

interface NightSectionProps {
  controls: DevControls;
  onClose(): void;
}

export function NightSection({ controls, onClose }: NightSectionProps): ReactNode {
  const { clock, conditions } = controls.fakes;
  const advanceToBedtime = async (): Promise<void> =>
    controls.advanceTo(controls.getServices().profile.getProfile().targetBedtime);
  return (
    <>
      <MenuGroup title="Nights">
        <MenuAction
          label="Run a night to its alarm"
          onPress={() => controls.runNightToAlarm().then(onClose)}
        />
        <MenuAction
          label="Load 60 sample nights"
          onPress={() => controls.loadSampleHistory(60).then(onClose)}
        />
      </MenuGroup>
      <MenuGroup title="Clock">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <MenuAction key={label} label={label} onPress={() => clock.advance(durationMs)} />
        ))}
        <MenuAction label="To bedtime" onPress={advanceToBedtime} />
      </MenuGroup>
      <MenuChoice
        title="Live phase"
        store={conditions}
        field="forcedPhase"
        options={{ Classified: null, Awake: 'awake', REM: 'rem', Light: 'light', Deep: 'deep' }}
      />
      <MenuChoice
        title="Room sound"
        store={conditions}
        field="roomSound"
        options={{
          Quiet: 'quiet',
          Snoring: 'snoring',
          'Snoring with pauses': 'snoringWithPauses',
          Noise: 'noise',
          Zeros: 'zeros',
          'No samples': 'noSamples',
        }}
      />
      <MenuChoice
        title="Motion"
        store={conditions}
        field="motion"
        options={{ Mattress: 'mattress', Nightstand: 'nightstand', 'No samples': 'noSamples' }}
      />
    </>
  );
}
