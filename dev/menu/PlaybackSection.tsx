import { MINUTE_MS } from '@/domain/time/units';
import type { ReactNode } from 'react';

import { MenuAction } from './MenuAction';
import { MenuChoice } from './MenuChoice';
import { MenuGroup } from './MenuGroup';
import type { DevControls } from '../devControls';

/** 14 minutes reach the fade of the shortest timer. */
const SKIP_OPTIONS_MIN = [1, 14];

export function PlaybackSection({ controls }: { controls: DevControls }): ReactNode {
  const { clock, speechSynthesizer } = controls.fakes;
  return (
    <>
      <MenuGroup title="Playback">
        {SKIP_OPTIONS_MIN.map((minutes) => (
          <MenuAction
            key={minutes}
            label={`Listen for ${minutes} min`}
            onPress={() => clock.advance(minutes * MINUTE_MS)}
          />
        ))}
      </MenuGroup>
      <MenuChoice
        title="Device voice"
        store={speechSynthesizer.state}
        field="quality"
        options={{ 'Not installed': null, Standard: 'default', 'High quality': 'enhanced' }}
      />
      <MenuChoice
        title="Speech engine"
        store={speechSynthesizer.state}
        field="isFailing"
        options={{ Works: false, Fails: true }}
      />
    </>
  );
}
