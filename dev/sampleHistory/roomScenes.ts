import { createLivePhaseClassifier } from '@/domain/phases/liveClassifier';
import { SECOND_MS } from '@/domain/time/units';
import { createNightAnalyzer, type NightResults } from '@/domain/tracking/nightAnalyzer';

import { createAudioSimulator, type AudioScene } from '../signals/audioSimulator';

export const SCENE_SEC = 300;
const QUIET_LEAD_IN_SEC = 30;

/**
 * Runs five minutes of synthesized audio through the detector. Sample nights repeat these results,
 * because analyzing 60 whole nights of audio would take minutes.
 */
export function analyzeScene(scene: AudioScene, seed: number): NightResults {
  const simulator = createAudioSimulator(seed);
  const analyzer = createNightAnalyzer(0, createLivePhaseClassifier());
  for (let second = 1; second <= SCENE_SEC; second++) {
    const samples = simulator.generateSecond(second <= QUIET_LEAD_IN_SEC ? 'quiet' : scene);
    analyzer.addAudio(samples, { isAppAudible: false });
    analyzer.addMotion({ end: second * SECOND_MS, magnitudesMg: [] });
  }
  analyzer.flush();
  return analyzer.takeResults();
}
