import { useEffect, useState } from 'react';

import type { SuggestionResult } from '../../../application/actions/suggestionActions';
import { useActions } from '../../../application/PlannerContext';

/** Requests on mount and on `repeatRequest`, and aborts on unmount. `result` is null while pending. */
export function useSuggestionRequest(title: string) {
  const { requestSuggestions } = useActions();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<SuggestionResult | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void requestSuggestions(title, controller.signal).then((nextResult) => {
      if (!controller.signal.aborted) setResult(nextResult);
    });
    return () => controller.abort();
  }, [requestSuggestions, title, attemptCount]);

  function repeatRequest() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { result, repeatRequest };
}
