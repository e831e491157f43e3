import type { ReactNode } from 'react';

import { CheckInCard } from '@/components/sleep/CheckInCard';
import { HypnogramCard } from '@/components/sleep/HypnogramCard';
import { NightFacts } from '@/components/sleep/NightFacts';
import { ScoreBreakdownCard } from '@/components/sleep/ScoreBreakdownCard';
import { ScoreSummary } from '@/components/sleep/ScoreSummary';
import { SessionHeader } from '@/components/sleep/SessionHeader';
import { SessionLoader } from '@/components/sleep/SessionLoader';
import { SessionNote } from '@/components/sleep/SessionNote';
import { ApneaRiskCard } from '@/components/snoring/ApneaRiskCard';
import { RoomNoiseCard } from '@/components/snoring/RoomNoiseCard';
import { SnoringCard } from '@/components/snoring/SnoringCard';
import { Screen } from '@/components/ui/Screen';

export default function SessionDetailScreen(): ReactNode {
  return (
    <SessionLoader>
      {(detail) => (
        <Screen header={<SessionHeader session={detail.session} />}>
          <ScoreSummary session={detail.session} />
          {detail.session.apneaRisk === 'elevated' && <ApneaRiskCard session={detail.session} />}
          <SessionNote session={detail.session} />
          <HypnogramCard {...detail} />
          <NightFacts session={detail.session} />
          {detail.session.source === 'tracked' && (
            <>
              <SnoringCard {...detail} />
              {detail.session.apneaRisk !== 'elevated' && (
                <ApneaRiskCard session={detail.session} />
              )}
              <RoomNoiseCard {...detail} />
            </>
          )}
          <ScoreBreakdownCard session={detail.session} />
          <CheckInCard session={detail.session} />
        </Screen>
      )}
    </SessionLoader>
  );
}
