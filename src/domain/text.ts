import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextRule {
  isRequired: boolean;
  maxLength: number;
}

export type TextError = 'empty' | 'tooLong';

export const TEXT_RULES = {
  name: { isRequired: true, maxLength: 20 },
  title: { isRequired: true, maxLength: 60 },
  note: { isRequired: false, maxLength: 300 },
  area: { isRequired: true, maxLength: 20 },
  dailyGoal: { isRequired: true, maxLength: 80 },
  suggestion: { isRequired: true, maxLength: 80 },
} satisfies Record<string, TextRule>;

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts graphemes, so that an emoji sequence has length 1. */
export function getTextLength(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function validateText(text: string, rule: TextRule): TextError | null {
  const length = getTextLength(text);
  if (length === 0 && rule.isRequired) return 'empty';
  return length > rule.maxLength ? 'tooLong' : null;
}

export function truncateText(text: string, maxLength: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(normalizeText(text))) {
    if (graphemes.length === maxLength) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** Two texts are duplicates when their keys are equal. */
export function toComparisonKey(text: string): string {
  return normalizeText(text).toLowerCase();
}
