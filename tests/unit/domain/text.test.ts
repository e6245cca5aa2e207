import { createAreaResolver, getAreaColorKey } from '../../../src/domain/areas';
import { normalizeText, TEXT_RULES, truncateText, validateText } from '../../../src/domain/text';

const FAMILY = '👨‍👩‍👧';

describe('text', () => {
  test('is trimmed', () => {
    expect(normalizeText('  Run \n')).toBe('Run');
  });

  test('is normalized to NFC', () => {
    expect(normalizeText('cafe\u0301')).toBe('caf\u00e9');
  });

  test('counts an emoji sequence as one character', () => {
    expect(validateText('a'.repeat(59) + FAMILY, TEXT_RULES.title)).toBeNull();
  });

  test('of whitespace alone is empty', () => {
    expect(validateText(' \t\u3000', TEXT_RULES.title)).toBe('empty');
  });

  test('may be empty in a note', () => {
    expect(validateText('', TEXT_RULES.note)).toBeNull();
  });

  test.each([
    ['name', 20],
    ['title', 60],
    ['note', 300],
    ['area', 20],
    ['dailyGoal', 80],
  ])('of a %s has a limit of %i', (ruleName, limit) => {
    const errors = [limit, limit + 1].map((length) =>
      validateText('a'.repeat(length), TEXT_RULES[ruleName]),
    );
    expect(errors).toEqual([null, 'tooLong']);
  });

  test('is truncated between graphemes', () => {
    expect(truncateText(`a${FAMILY}b`, 2)).toBe(`a${FAMILY}`);
  });
});

describe('an area', () => {
  test('typed as "health " is Health', () => {
    expect(createAreaResolver()('health ')).toBe('Health');
  });

  test.each([null, '  '])('of %j is Other', (area) => {
    expect(createAreaResolver()(area)).toBe('Other');
  });

  test('takes the spelling of a known area', () => {
    expect(createAreaResolver(['Sailing'])('SAILING')).toBe('Sailing');
  });

  test('has one colour for every spelling', () => {
    expect(getAreaColorKey('Sailing')).toBe(getAreaColorKey('sailing'));
  });
});
