import type { ThemePreference } from '../../domain/schemas';

/** Themes the native interface that the app does not draw: keyboard, pickers and root view. */
export interface SystemAppearance {
  applyTheme: (preference: ThemePreference, backgroundColor: string) => Promise<void>;
}
