import { listSkipTargets } from './continuation';

const PIECES = [1, 2, 3, 4].map((position) => ({
  id: `piece-${position}`,
  kind: 'music',
  position,
}));

it.each([
  ['forward', [3, 4, 1, 2]],
  ['back', [1, 4, 3, 2]],
])('skips %s around the collection', (direction, expectedPositions) => {
  const targets = listSkipTargets(PIECES[1], PIECES, direction);

  expect(targets.map(({ position }) => position)).toEqual(expectedPositions);
});
