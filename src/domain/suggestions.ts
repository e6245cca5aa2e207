import * as v from 'valibot';

import { normalizeText, TEXT_RULES, toComparisonKey, validateText, type TextError } from './text';

const SUGGESTION_COUNT = 3;

export const suggestionResponseSchema = v.object({
  suggestions: v.pipe(
    v.array(
      v.pipe(
        v.string(),
        v.check((text) => validateText(text, TEXT_RULES.suggestion) === null),
        v.transform(normalizeText),
      ),
    ),
    v.length(SUGGESTION_COUNT),
  ),
});

export interface SuggestionChoice {
  text: string;
  isChecked: boolean;
}

export interface ReviewedChoice extends SuggestionChoice {
  isDuplicate: boolean;
  /** Set only on a choice that would be added. */
  error: TextError | null;
}

/** A choice is a duplicate of a sibling title, or of a checked choice that precedes it. */
export function reviewChoices(
  choices: readonly SuggestionChoice[],
  siblingTitles: readonly string[],
): ReviewedChoice[] {
  const presentKeys = new Set(siblingTitles.map(toComparisonKey));
  return choices.map(({ text, isChecked: isRequested }) => {
    const key = toComparisonKey(text);
    const isDuplicate = key !== '' && presentKeys.has(key);
    const isChecked = isRequested && !isDuplicate;
    if (isChecked) presentKeys.add(key);
    const error = isChecked ? validateText(text, TEXT_RULES.title) : null;
    return { text, isChecked, isDuplicate, error };
  });
}
