export interface Outcome {
  category: string;
  isSnore: boolean;
  isDetected: boolean;
}

function formatRate(outcomes: Outcome[]): string {
  const detectedCount = outcomes.filter(({ isDetected }) => isDetected).length;
  return `${(detectedCount / outcomes.length).toFixed(3)} (${detectedCount}/${outcomes.length})`;
}

export function formatMetrics(outcomes: Outcome[]): string {
  const positives = outcomes.filter(({ isSnore }) => isSnore);
  const negatives = outcomes.filter(({ isSnore }) => !isSnore);
  const detections = outcomes.filter(({ isDetected }) => isDetected);
  const falsePositives = detections.filter(({ isSnore }) => !isSnore);
  const f1 =
    (2 * (detections.length - falsePositives.length)) / (positives.length + detections.length);
  const categories = [...new Set(falsePositives.map(({ category }) => category))].sort();
  return [
    `recall ${formatRate(positives)}`,
    `false-positive rate ${formatRate(negatives)}`,
    `F1 ${f1.toFixed(3)}`,
    `false positives in [${categories.join(', ')}]`,
  ].join(', ');
}
