import { createAudioHistory } from './audioHistory';

function buildWrappedHistory() {
  const history = createAudioHistory(4 / 16000);
  history.appendSamples(Int16Array.of(1, 2, 3));
  history.appendSamples(Int16Array.of(4, 5, 6));
  return history;
}

it('copies samples across the end of the buffer', () => {
  expect(buildWrappedHistory().copySamples(2, 6)).toEqual(Int16Array.of(3, 4, 5, 6));
});

it('overwrites old samples with silence longer than the capacity', () => {
  const history = buildWrappedHistory();
  history.appendSilence(101);
  expect(history.copySamples(103, 107)).toEqual(Int16Array.of(0, 0, 0, 0));
});

it('rejects a range that is no longer retained', () => {
  expect(() => buildWrappedHistory().copySamples(1, 4)).toThrow(
    'Samples 1-4 are outside the retained range 2-6',
  );
});
