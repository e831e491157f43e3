import { expect, test } from 'vitest';

import { listMidiEvents } from './midiEvents';

test('releases a note before its pitch is struck again', () => {
  const events = listMidiEvents([
    { pitch: 60, velocity: 50, startSec: 0, endSec: 2 },
    { pitch: 60, velocity: 50, startSec: 1, endSec: 3 },
  ]);
  expect(events.map(({ type, timeSec }) => `${type} ${timeSec}`)).toEqual([
    'noteOn 0',
    'noteOff 1',
    'noteOn 1',
    'noteOff 3',
  ]);
});
