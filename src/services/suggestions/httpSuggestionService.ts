import * as v from 'valibot';

import type { SuggestionService } from './SuggestionService';
import { suggestionResponseSchema } from '../../domain/suggestions';
import { TEXT_RULES, truncateText } from '../../domain/text';

const SUGGESTION_TIMEOUT_MS = 20_000;

export type SendRequest = (
  url: string,
  init: RequestInit,
) => Promise<Pick<Response, 'ok' | 'status' | 'json'>>;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(new Error(`Suggestion request was aborted or exceeded ${SUGGESTION_TIMEOUT_MS} ms`));
    });
  });
}

export function createHttpSuggestionService(
  endpointUrl: string,
  sendRequest: SendRequest,
): SuggestionService {
  async function fetchSuggestions(title: string, signal: AbortSignal): Promise<string[]> {
    const response = await sendRequest(endpointUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
      body: JSON.stringify({ middleGoalTitle: truncateText(title, TEXT_RULES.title.maxLength) }),
      credentials: 'omit',
      redirect: 'error',
      signal,
    });
    if (!response.ok) throw new Error(`Suggestion endpoint returned status ${response.status}`);
    return v.parse(suggestionResponseSchema, await response.json()).suggestions;
  }

  return {
    async suggest(title, callerSignal) {
      if (callerSignal?.aborted) throw new Error('signal was aborted before the request');
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, SUGGESTION_TIMEOUT_MS);
      callerSignal?.addEventListener('abort', abortRequest);
      try {
        // expo/fetch does not reliably reject a body read on abort, so the abort is raced as well.
        return await Promise.race([
          rejectOnAbort(controller.signal),
          fetchSuggestions(title, controller.signal),
        ]);
      } finally {
        clearTimeout(timer);
        callerSignal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}

/** Returns null unless `endpointUrl` is an HTTPS URL. */
export function createSuggestionService(endpointUrl: string): SuggestionService | null {
  if (!/^https:\/\/[^\s/]+(\/\S*)?$/i.test(endpointUrl)) return null;
  return createHttpSuggestionService(endpointUrl, fetch);
}
