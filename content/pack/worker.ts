import type { PlannedTrack } from './plan';
import { selectByIds } from './selection';
import { listTrackSources } from './sources';
import { writeTrack } from './writeTrack';

/** A source holds functions and cannot cross threads, so a task refers to it by id. */
export interface RenderTask {
  id: string;
  files: PlannedTrack['files'];
  outputDirectory: string;
}

const SOURCES = listTrackSources();

export function runTask({ id, files, outputDirectory }: RenderTask): Promise<void> {
  const [source] = selectByIds(SOURCES, [id], ({ metadata }) => metadata.id);
  return writeTrack({ source, files }, outputDirectory);
}
