import type { ActionContext } from './ActionContext';
import { createPlannerData, updateProfile } from '../../domain/plannerData';
import type { ThemePreference } from '../../domain/schemas';
import { normalizeText } from '../../domain/text';

export function createProfileActions({ commitChange, persistence, createId }: ActionContext) {
  return {
    completeOnboarding: (name: string) =>
      persistence.replace(createPlannerData(name, { now: new Date(), createId })),
    setName: (name: string) =>
      commitChange((data) => updateProfile(data, { name: normalizeText(name) })),
    setTheme: (theme: ThemePreference) => commitChange((data) => updateProfile(data, { theme })),
    setAiConsent: (aiConsent: boolean) =>
      commitChange((data, { now }) =>
        updateProfile(data, { aiConsent, aiConsentAt: aiConsent ? now.toISOString() : null }),
      ),
  };
}
