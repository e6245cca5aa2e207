import { createContext, use } from 'react';
import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { Planner } from './createPlanner';
import type { PlannerState } from './store';

export const PlannerContext = createContext<Planner | null>(null);

function usePlanner(): Planner {
  const planner = use(PlannerContext);
  if (!planner) throw new Error('PlannerContext has no provider');
  return planner;
}

/** Re-renders only when the selected value changes, by shallow comparison unless `isEqual` is set. */
export function usePlannerState<Value>(
  selector: (state: PlannerState) => Value,
  isEqual: (first: Value, second: Value) => boolean = shallow,
): Value {
  return useStoreWithEqualityFn(usePlanner().store, selector, isEqual);
}

export function useActions(): Planner['actions'] {
  return usePlanner().actions;
}
