import { formatMetrics } from './metrics';

it('reports recall, false-positive rate and F1', () => {
  const outcomes = [
    { category: 'snoring', isSnore: true, isDetected: true },
    { category: 'snoring', isSnore: true, isDetected: false },
    { category: 'dog', isSnore: false, isDetected: true },
    { category: 'cat', isSnore: false, isDetected: true },
    { category: 'rain', isSnore: false, isDetected: false },
  ];
  expect(formatMetrics(outcomes)).toBe(
    'recall 0.500 (1/2), false-positive rate 0.667 (2/3), F1 0.400, false positives in [cat, dog]',
  );
});
