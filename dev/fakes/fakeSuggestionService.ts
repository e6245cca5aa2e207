import {
  createHttpSuggestionService,
  type SendRequest,
} from '../../src/services/suggestions/httpSuggestionService';

export const FAKE_SUGGESTIONS = [
  'Put one 20-minute session in this week’s calendar',
  'Write down the very next step',
  'Ask a friend to check in on Friday',
];

type FakeMode = 'succeed' | 'fail' | 'hang' | 'malformed';

/** The production client on a transport without a network, so its timeout and validation apply. */
export function createFakeSuggestionService(mode: FakeMode = 'succeed') {
  const state = { mode, suggestions: FAKE_SUGGESTIONS, requests: [] as RequestInit[] };

  const sendRequest: SendRequest = (_url, init) => {
    state.requests.push(init);
    if (state.mode === 'hang') return new Promise(() => undefined);
    const ok = state.mode !== 'fail';
    const body = { suggestions: state.mode === 'malformed' ? [''] : state.suggestions };
    return Promise.resolve({ ok, status: ok ? 200 : 500, json: () => Promise.resolve(body) });
  };

  return { state, service: createHttpSuggestionService('fake:suggestions', sendRequest) };
}
