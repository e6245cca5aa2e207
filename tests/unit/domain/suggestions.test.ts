import { reviewChoices } from '../../../src/domain/suggestions';

const createChoice = (text, isChecked = true) => ({ text, isChecked });

test('a sibling title is a duplicate in any case and padding', () => {
  expect(reviewChoices([createChoice(' RUN ')], ['Run'])[0]).toMatchObject({
    isDuplicate: true,
    isChecked: false,
  });
});

test('of two equal checked choices the second is a duplicate', () => {
  const choices = reviewChoices([createChoice('Run'), createChoice('run')], []);
  expect(choices.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true]);
});

test('only a checked choice over 60 characters is an error', () => {
  const choices = reviewChoices(
    [createChoice('a'.repeat(61)), createChoice('b'.repeat(61), false)],
    [],
  );
  expect(choices.map(({ error }) => error)).toEqual(['tooLong', null]);
});
