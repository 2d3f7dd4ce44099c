import { countJsonValues } from '@tickover/domain';

test.each([
  ['a single value', 1, 1],
  ['each container and its values', { tasks: [1, 2], epoch: null }, 5],
  ['an empty container twice', [{}], 3],
  ['no punctuation inside a string', ['a,[{"b,', 'c\\', 1], 4],
])('counts %s', (_name, value, expectedCount) => {
  expect(countJsonValues(JSON.stringify(value))).toBe(expectedCount);
});
