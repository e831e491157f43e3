import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { GoalStepper } from '@/components/profile/GoalStepper';
import { LanguageList } from '@/components/profile/LanguageList';
import { ScheduleFields } from '@/components/profile/ScheduleFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroImage } from '@/components/ui/HeroImage';
import { IconBadge } from '@/components/ui/IconBadge';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/data/illustrations';
import { PERMISSION_ICONS } from '@/data/permissionIcons';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/useOnboarding';
import { useServices } from '@/hooks/useServices';

const STEP_IMAGES = {
  goal: { source: ILLUSTRATIONS.lake, height: '60%' },
  schedule: { source: ILLUSTRATIONS.lake, height: '52%' },
  language: { source: ILLUSTRATIONS.lake, height: '42%', fadeStart: 0.35 },
  microphone: { source: ILLUSTRATIONS.cabin, height: '60%' },
  motion: { source: ILLUSTRATIONS.forest, height: '60%' },
  health: { source: ILLUSTRATIONS.stones, height: '60%' },
  notifications: { source: ILLUSTRATIONS.sunrise, height: '60%' },
} as const;

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const storeName = useServices().platform.healthStore.name;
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
    <Screen
      background={<HeroImage {...STEP_IMAGES[step]} />}
      header={<OnboardingHeader stepIndex={stepIndex} onBack={onboarding.goToPreviousStep} />}
      footer={footer}
    >
      <Column justify="flex-end" gap="md" style={{ flexGrow: 1 }}>
        {permission && <IconBadge icon={PERMISSION_ICONS[permission]} tone="primary" />}
        <Text role="heading" variant="titleLarge">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`onboarding.${step}.message`, { storeName })}</Text>
      </Column>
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
    </Screen>
  );
}
