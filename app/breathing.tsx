import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreathingGuide } from '@/components/library/BreathingGuide';
import { KeepAwake } from '@/components/library/KeepAwake';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { BREATHING_PATTERN_IDS, type BreathingPatternId } from '@/domain/library/breathing';
import { useBreathingExercise } from '@/hooks/useBreathingExercise';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

const DURATION_OPTIONS_MIN = [1, 3, 5];

interface Settings {
  patternId: BreathingPatternId;
  durationMin: number;
}

export default function BreathingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [settings, setSettings] = useState<Settings>({ patternId: 'longExhale', durationMin: 3 });
  const { patternId, durationMin } = settings;
  const { cue, isComplete, start, stop } = useBreathingExercise(patternId, durationMin);

  function changeSettings(changes: Partial<Settings>): void {
    stop();
    setSettings({ ...settings, ...changes });
  }

  const footer = (
    <Column gap="md">
      {cue ? (
        <Column justify="center" style={{ height: layout.touchTarget }}>
          <KeepAwake />
          <ProgressBar height={4} fraction={cue.completedFraction} />
        </Column>
      ) : (
        <Row
          role="radiogroup"
          aria-label={t('library.breathing.duration')}
          justify="center"
          gap="sm"
        >
          {DURATION_OPTIONS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={formatDuration(minutes)}
              isSelected={minutes === durationMin}
              onPress={() => changeSettings({ durationMin: minutes })}
            />
          ))}
        </Row>
      )}
      <Button
        variant={cue ? 'secondary' : 'primary'}
        label={t(cue ? 'library.breathing.stop' : 'library.breathing.start')}
        onPress={cue ? stop : start}
      />
    </Column>
  );
  return (
    <Screen header={<ScreenHeader title={t('library.breathing.title')} />} footer={footer}>
      <SegmentedControl
        label={t('library.breathing.pattern')}
        options={BREATHING_PATTERN_IDS.map((value) => ({
          value,
          label: t(`library.breathing.patterns.${value}.name`),
        }))}
        value={patternId}
        onChange={(value) => changeSettings({ patternId: value })}
      />
      <BreathingGuide patternId={patternId} cue={cue} isComplete={isComplete} />
    </Screen>
  );
}
