import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { GoalStepper } from '@/components/profile/GoalStepper';
import { LanguageList } from '@/components/profile/LanguageList';
import { ScheduleFields } from '@/components/profile/ScheduleFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Text } from '@/components/ui/Text';
import { useHealthStoreName } from '@/hooks/useHealthStoreName';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/useOnboarding';

const STEP_ILLUSTRATIONS = {
  goal: 'lake',
  schedule: 'lake',
  language: 'lake',
  microphone: 'cabin',
  motion: 'forest',
  health: 'stones',
  notifications: 'sunrise',
} as const;

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const onboarding = useOnboarding();
  const { stepIndex, permission, schedule, changeSchedule, goToNextStep } = onboarding;
  const step = ONBOARDING_STEPS[stepIndex];

  const footer = permission ? (
    <>
      <Button
        label={t(`onboarding.${permission}.allow`, { storeName })}
        isBusy={onboarding.isRequesting}
        onPress={() => onboarding.requestPermission(permission)}
      />
      <Button
        variant="plain"
        size="small"
        label={t('common.notNow')}
        isDisabled={onboarding.isRequesting}
        onPress={goToNextStep}
      />
    </>
  ) : (
    <Button label={t('common.continue')} onPress={goToNextStep} />
  );

  return (
    <HeroScreen
      illustration={STEP_ILLUSTRATIONS[step]}
      overline={stepIndex === 0 ? t('onboarding.welcome') : undefined}
      title={t(`onboarding.${step}.title`)}
      header={<OnboardingHeader stepIndex={stepIndex} onBack={onboarding.goToPreviousStep} />}
      footer={footer}
    >
      <Text color="textSecondary">{t(`onboarding.${step}.message`, { storeName })}</Text>
      {step === 'goal' && (
        <GoalStepper
          goalHours={schedule.goalHours}
          onChange={(goalHours) => changeSchedule({ goalHours })}
        />
      )}
      {step === 'schedule' && <ScheduleFields schedule={schedule} onChange={changeSchedule} />}
      {step === 'language' && (
        <Card>
          <LanguageList value={onboarding.language} onChange={onboarding.changeLanguage} />
        </Card>
      )}
    </HeroScreen>
  );
}
