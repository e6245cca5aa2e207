import { common } from './common';
import { daily } from './daily';
import { goals } from './goals';
import { onboarding } from './onboarding';
import { settings } from './settings';
import { templates } from './templates';

export const en = { ...common, ...onboarding, ...goals, ...daily, ...settings, templates } as const;
