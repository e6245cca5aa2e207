import { StackActions, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DailyGoalReference } from '../domain/dailyGoals';
import type { GoalPosition } from '../domain/goals';

export type TabParamList = {
  Home: undefined;
  Tree: undefined;
  /** Each new value of `focusRequestedAt` focuses the add field. */
  Today: { focusRequestedAt: number } | undefined;
  MyInfo: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `goalId` if it is set; otherwise adds a goal at the position. */
  GoalEditor: GoalPosition & { goalId?: string };
  Templates: undefined;
  Tutorial: undefined;
  GoalMenu: { goalId: string };
  Suggestions: { goalId: string };
  DailyGoalEditor: DailyGoalReference;
  DraftLink: undefined;
  Calendar: undefined;
  NameEditor: undefined;
  AiConsent: undefined;
  DeleteAllData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}

export const NEW_LARGE_GOAL: GoalPosition = { level: 'large', parentId: null };

/** Closes every modal and selects the tab. */
export function createShowTabAction(screen: keyof TabParamList) {
  return StackActions.popTo('Tabs', { screen });
}
