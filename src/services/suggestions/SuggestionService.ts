export interface SuggestionService {
  /**
   * Resolves with exactly three non-blank titles of at most 80 characters. Rejects on any other
   * response, after 20 seconds, and when `signal` aborts.
   */
  suggest: (title: string, signal?: AbortSignal) => Promise<string[]>;
}
