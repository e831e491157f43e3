import FFT from 'fft.js';

/** Keeps logarithms and ratios finite; far below the power of 16-bit quantization noise. */
export const POWER_FLOOR = 1e-6;

export interface SpectrumAnalyzer {
  /** Returns the power below the Nyquist bin of the Hann-windowed frame at `offset`. */
  computePowerSpectrum(signal: Float32Array, offset: number): number[];
  /** Returns the highest normalized autocorrelation peak that a one-sided spectrum implies. */
  findPeriodicity(spectrum: number[], minLag: number, maxLag: number): Periodicity;
}

export interface Periodicity {
  strength: number;
  logLag: number;
}

export function createSpectrumAnalyzer(frameSize: number): SpectrumAnalyzer {
  const fft = new FFT(frameSize);
  const binCount = frameSize / 2;
  const hannWindow = Array.from(
    { length: frameSize },
    (_, index) => Math.sin((Math.PI * index) / frameSize) ** 2,
  );
  const input = hannWindow.slice();
  const output: number[] = fft.createComplexArray();

  function computePowerSpectrum(signal: Float32Array, offset: number): number[] {
    for (let index = 0; index < frameSize; index++)
      input[index] = signal[offset + index] * hannWindow[index];
    fft.realTransform(output, input);
    const spectrum = new Array<number>(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      spectrum[bin] = real * real + imaginary * imaginary + POWER_FLOOR;
    }
    return spectrum;
  }

  function findPeriodicity(spectrum: number[], minLag: number, maxLag: number): Periodicity {
    input.fill(0);
    // The window spreads the DC offset over bins 0 and 1.
    for (let bin = 2; bin < binCount; bin++) input[bin] = spectrum[bin];
    fft.realTransform(output, input);
    let peakLag = minLag;
    let peakValue = 0;
    for (let lag = minLag; lag <= maxLag; lag++) {
      const value = output[2 * lag];
      if (value > peakValue && value > output[2 * lag - 2]) {
        peakLag = lag;
        peakValue = value;
      }
    }
    return { strength: peakValue / output[0], logLag: Math.log(peakLag) };
  }

  return { computePowerSpectrum, findPeriodicity };
}

export function sumRange(values: ArrayLike<number>, startIndex: number, endIndex: number): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += values[index];
  return sum;
}

/** Returns the mean of `values` between each pair of consecutive `edges`. */
export function averageBands(values: ArrayLike<number>, edges: number[]): number[] {
  return edges
    .slice(1)
    .map((end, band) => sumRange(values, edges[band], end) / (end - edges[band]));
}

export function sumSpectra(spectra: number[][]): Float32Array {
  const binCount = spectra[0].length;
  const total = new Float32Array(binCount);
  for (const spectrum of spectra) {
    for (let bin = 0; bin < binCount; bin++) total[bin] += spectrum[bin];
  }
  return total;
}

/** Returns `count` evenly spaced integers from 0 to `lastOffset`. */
export function spreadOffsets(lastOffset: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.floor((lastOffset * index) / (count - 1)),
  );
}

export function computeDeltas(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}
