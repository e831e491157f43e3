import { splitBySubject } from './folds';

const buildNights = (subjectIds) => [...subjectIds].map((subjectId) => ({ subjectId }));

it('keeps all nights of a subject on one side of each fold', () => {
  expect(splitBySubject(buildNights('aabc'), 2)).toEqual([
    { training: buildNights('b'), test: buildNights('aac') },
    { training: buildNights('aac'), test: buildNights('b') },
  ]);
});

it('rejects a dataset of one subject', () => {
  expect(() => splitBySubject(buildNights('aa'), 10)).toThrow('2 or more subjects, found 1');
});
