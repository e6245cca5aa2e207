import { subDays } from 'date-fns/subDays';

import { buildDailyGoals, buildGoals, buildPlannerData, type GoalOutline } from './records';
import { PRESET_AREAS } from '../../src/domain/areas';
import { listDatesUntil, toDateKey } from '../../src/domain/dates';
import type { PlannerData } from '../../src/domain/plannerData';

export interface DataSize {
  /** A multiple of 25: each large goal has 4 middle goals with 5 detailed goals each. */
  goalCount: number;
  dayCount: number;
}

export const USUAL_SIZE: DataSize = { goalCount: 100, dayCount: 365 };
export const LARGE_SIZE: DataSize = { goalCount: 1000, dayCount: 3650 };

const GOALS_PER_LARGE_GOAL = 25;
const DAILY_GOALS_PER_DAY = 5;
const VERBS = ['Practise', 'Finish', 'Plan', 'Review', 'Improve', 'Organise', 'Study', 'Record'];
const OBJECTS = [
  'the piano piece',
  'my café budget',
  'the garden',
  'French verbs',
  'a long run',
  'the portfolio',
];

/** The Park–Miller generator: the same seed gives the same data. */
function createRandomInteger(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

export function generatePlannerData({ goalCount, dayCount }: DataSize, seed = 1): PlannerData {
  const getRandomInteger = createRandomInteger(seed);
  const pickItem = (items: readonly string[]) => items[getRandomInteger(items.length)] ?? '';
  const createText = () => `${pickItem(VERBS)} ${pickItem(OBJECTS)}`;
  let idCount = 0;
  // As long as a UUID, so that sizes are realistic.
  const createId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;

  function createOutlines([count = 0, ...childCounts]: number[]): GoalOutline[] {
    return Array.from({ length: count }, () => ({
      id: createId(),
      title: `${createText()} ${idCount}`,
      note: getRandomInteger(4) === 0 ? `${createText()} before the end of the month.` : '',
      area: pickItem(PRESET_AREAS),
      progress: getRandomInteger(11) * 10,
      children: createOutlines(childCounts),
    }));
  }

  const now = new Date();
  const createdAt = subDays(now, dayCount);
  const goals = buildGoals(createOutlines([goalCount / GOALS_PER_LARGE_GOAL, 4, 5]), createdAt);
  const detailIds = goals.filter(({ level }) => level === 'detail').map(({ id }) => id);
  const dailyGoals = listDatesUntil(toDateKey(now), dayCount).flatMap((date) =>
    buildDailyGoals(
      date,
      Array.from({ length: DAILY_GOALS_PER_DAY }, (_, index) => ({
        id: createId(),
        text: createText(),
        // The first item is always done: an unbroken streak is the slowest history to measure.
        done: index === 0 || getRandomInteger(3) > 0,
        linkedGoalId: getRandomInteger(2) === 0 ? pickItem(detailIds) : null,
      })),
    ),
  );
  return buildPlannerData('Mina', createdAt, goals, dailyGoals);
}
