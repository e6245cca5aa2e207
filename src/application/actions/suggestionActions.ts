import type { ActionContext } from './ActionContext';

export type SuggestionResult =
  | { status: 'notConfigured' | 'offline' | 'failed' }
  | { status: 'consentRequired'; isOffline: boolean }
  | { status: 'ready'; suggestions: string[] };

export function createSuggestionActions({ store, services }: ActionContext) {
  const { suggestionService, networkMonitor } = services;

  return {
    /** The only caller of `SuggestionService`, so that no request bypasses the consent check. */
    requestSuggestions: async (title: string, signal: AbortSignal): Promise<SuggestionResult> => {
      if (!suggestionService) return { status: 'notConfigured' };
      const isOffline = await networkMonitor.isOffline();
      if (!store.getState().data.profile.aiConsent) return { status: 'consentRequired', isOffline };
      if (isOffline) return { status: 'offline' };
      try {
        return { status: 'ready', suggestions: await suggestionService.suggest(title, signal) };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
