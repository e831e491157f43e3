import { acceptTap } from './doubleTap';

let startMs = 0;

it.each([
  ['refuses a double tap that lands on another control', 'confirm', 150, 5, false],
  ['accepts a repeated tap on the same control', 'open', 150, 5, true],
  ['accepts a later tap on another control', 'confirm', 350, 5, true],
  ['accepts a quick tap elsewhere', 'confirm', 150, 44, true],
  ['accepts a screen reader’s activation, which has no position', 'confirm', 150, undefined, true],
])('%s', (_name, controlId, delayMs, x, isAccepted) => {
  startMs += 10_000;
  acceptTap({ controlId: 'open', timeMs: startMs, x: 0, y: 0 });

  expect(acceptTap({ controlId, timeMs: startMs + delayMs, x, y: 0 })).toBe(isAccepted);
});
