import { assignFolds } from './folds';

it('spreads the source groups with snores over the folds', () => {
  const recordings = [
    { label: 'snore', source_group: 'a' },
    { label: 'non_snore', source_group: 'b' },
    { label: 'snore', source_group: 'c' },
    { label: 'non_snore', source_group: 'a' },
  ];
  expect(assignFolds(recordings, 2)).toEqual({ a: 0, c: 1, b: 0 });
});
