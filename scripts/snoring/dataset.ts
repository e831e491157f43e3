import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

import type { Signal } from '@/dev/signals/audio/signal';
import { FULL_SCALE_AMPLITUDE } from '@/domain/snoring/detector/levels';

import { readWavSamples } from './wavFile';

const manifestRowSchema = z.object({
  file: z.string().min(1),
  label: z.enum(['snore', 'non_snore']),
  category: z.string(),
  source_group: z.string().min(1),
  split: z.enum(['train', 'test']),
  usage: z.enum(['training_allowed', 'evaluation_only']),
  kind: z.enum(['clip', 'continuous', 'background']),
  license: z.string(),
  author: z.string(),
  title: z.string(),
  source_url: z.string(),
});

type ManifestRow = z.infer<typeof manifestRowSchema>;

export interface Recording extends ManifestRow {
  signal: Signal;
}

function readManifest(manifestPath: string): ManifestRow[] {
  const { data } = Papa.parse<Record<string, string>>(readFileSync(manifestPath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  return data.map((row, index) => {
    const result = manifestRowSchema.safeParse(row);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const column = String(issue.path[0]);
    throw new Error(
      `${manifestPath}: row ${index + 2}, ${column} is ${JSON.stringify(row[column])}: ${issue.message}`,
    );
  });
}

export function loadRecordings(directory: string, split: ManifestRow['split']): Recording[] {
  const manifestPath = path.join(directory, 'manifest.csv');
  const rows = readManifest(manifestPath).filter((row) => row.split === split);
  if (rows.length === 0) throw new Error(`${manifestPath}: no row has split "${split}"`);
  return rows.map((row) => {
    const samples = readWavSamples(path.join(directory, row.file));
    return {
      ...row,
      signal: new Float32Array(samples).map((sample) => sample / FULL_SCALE_AMPLITUDE),
    };
  });
}

export function selectBackgrounds(recordings: Recording[], category: string): Signal[] {
  return recordings
    .filter((recording) => recording.kind === 'background' && recording.category === category)
    .map(({ signal }) => signal);
}
