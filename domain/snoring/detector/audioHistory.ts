import { convertSecToSamples } from './levels';

/** A ring buffer of recent audio, addressed by sample index from the start of the stream. */
export interface AudioHistory {
  /** `samples` must not be longer than the capacity. */
  appendSamples(samples: Int16Array): void;
  appendSilence(sampleCount: number): void;
  getEndIndex(): number;
  copySamples(startIndex: number, endIndex: number): Int16Array;
}

export function createAudioHistory(capacitySec: number): AudioHistory {
  const capacity = convertSecToSamples(capacitySec);
  const buffer = new Int16Array(capacity);
  let totalCount = 0;

  function appendSamples(samples: Int16Array): void {
    const offset = totalCount % capacity;
    buffer.set(samples.subarray(0, capacity - offset), offset);
    buffer.set(samples.subarray(capacity - offset));
    totalCount += samples.length;
  }

  function appendSilence(sampleCount: number): void {
    const retainedCount = Math.min(sampleCount, capacity);
    totalCount += sampleCount - retainedCount;
    appendSamples(new Int16Array(retainedCount));
  }

  function copySamples(startIndex: number, endIndex: number): Int16Array {
    const oldestIndex = Math.max(0, totalCount - capacity);
    if (startIndex < oldestIndex || endIndex > totalCount) {
      throw new RangeError(
        `Samples ${startIndex}-${endIndex} are outside the retained range ${oldestIndex}-${totalCount}`,
      );
    }
    const samples = new Int16Array(endIndex - startIndex);
    const offset = startIndex % capacity;
    const head = buffer.subarray(offset, offset + samples.length);
    samples.set(head);
    samples.set(buffer.subarray(0, samples.length - head.length), head.length);
    return samples;
  }

  return { appendSamples, appendSilence, copySamples, getEndIndex: () => totalCount };
}
