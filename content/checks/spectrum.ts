import FFT from 'fft.js';

/** Returns a function from the first `size` samples to their Hann-windowed power spectrum. */
export function createSpectrumAnalyzer(size: number): (samples: Float32Array) => Float64Array {
  const fft = new FFT(size);
  const window = new Float64Array(size).map((_, index) => Math.sin((Math.PI * index) / size) ** 2);
  const input = new Float64Array(size);
  const output = new Float64Array(2 * size);
  return (samples) => {
    for (let index = 0; index < size; index++) input[index] = samples[index] * window[index];
    fft.realTransform(output, input);
    const powers = new Float64Array(size / 2);
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] = output[2 * bin] ** 2 + output[2 * bin + 1] ** 2;
    }
    return powers;
  };
}
