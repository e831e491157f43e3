import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { groupSamples } from '@/domain/health/sampleGroups';
import { formatLocalDateTime } from '@/domain/time/isoText';
import type { TimeInterval } from '@/types/time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MenuAction } from './MenuAction';
import { MenuChoice } from './MenuChoice';
import { MenuGroup } from './MenuGroup';
import type { DevControls } from '../devControls';
import { generateWatchSamples } from '../sampleHistory/watchSamples';

const WATCH_NIGHT_COUNT = 7;
const MAX_LISTED_NIGHT_COUNT = 20;
const OUTCOME_OPTIONS = { Succeed: false, Fail: true };

export function HealthSection({ controls }: { controls: DevControls }): ReactNode {
  const { clock, healthStore } = controls.fakes;
  const { state } = healthStore;
  const { nights, foreignSamples, writeCount } = useStore(state);
  const entries = [
    ...nights.map((night) => ({
      ...night,
      description: `Moonwake: in bed and ${night.stages.length} phase samples`,
    })),
    ...groupSamples(foreignSamples).map((group) => ({
      ...group,
      description: `${group.sourceName}: ${group.samples.length} samples`,
    })),
  ].sort((a, b) => b.start - a.start);

  const formatInterval = ({ start, end }: TimeInterval): string =>
    [start, end].map((time) => formatLocalDateTime(time, clock.getTimeZone())).join(' to ');

  function setWatchNights(nightCount: number): Promise<void> {
    state.setState({ foreignSamples: generateWatchSamples(clock, nightCount) });
    return controls.getServices().healthSync.syncNights();
  }

  return (
    <>
      <MenuChoice
        title="Health store writes"
        store={state}
        field="shouldFailWrites"
        options={OUTCOME_OPTIONS}
      />
      <MenuChoice
        title="Health store reads"
        store={state}
        field="shouldFailReads"
        options={OUTCOME_OPTIONS}
      />
      <MenuGroup title="Watch nights">
        <MenuAction
          label={`Add ${WATCH_NIGHT_COUNT} watch nights`}
          onPress={() => setWatchNights(WATCH_NIGHT_COUNT)}
        />
        <MenuAction label="Remove watch nights" onPress={() => setWatchNights(0)} />
      </MenuGroup>
      <MenuGroup title="Health store contents">
        <Column fill gap="sm">
          <Text variant="captionStrong">{`Nights: ${entries.length}, writes: ${writeCount}`}</Text>
          {entries.slice(0, MAX_LISTED_NIGHT_COUNT).map((entry, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {`${formatInterval(entry)}\n${entry.description}`}
            </Text>
          ))}
        </Column>
      </MenuGroup>
    </>
  );
}
