import { subMonths } from 'date-fns/subMonths';

import {
  buildDailyGoals,
  buildGoals,
  buildPlannerData,
  type DailyGoalOutline,
  type GoalOutline,
} from './records';
import { listDatesUntil, shiftDate, toDateKey } from '../../src/domain/dates';
import { listAllDailyGoals, type PlannerData } from '../../src/domain/plannerData';

function outlineMiddleGoal(title: string, progressByTitle: Record<string, number>): GoalOutline {
  const children = Object.entries(progressByTitle).map(([detailTitle, progress]) => ({
    title: detailTitle,
    progress,
  }));
  return { title, children };
}

const SAMPLE_GOALS: GoalOutline[] = [
  {
    title: 'Run a half marathon',
    area: 'Health',
    note: 'Riverside race in May. Finish smiling, whatever time.',
    children: [
      outlineMiddleGoal('Build endurance', {
        'Run 5 km without a break': 100,
        'Run three times a week': 80,
        'Finish one 15 km run': 30,
      }),
      outlineMiddleGoal('Recover well', {
        'Stretch after every run': 90,
        'Sleep eight hours': 60,
        'Take one rest day a week': 0,
      }),
    ],
  },
  {
    title: 'Speak Spanish',
    area: 'Learning',
    children: [
      outlineMiddleGoal('Grow my vocabulary', {
        'Learn 300 everyday words': 100,
        'Learn 1,000 words': 50,
        'Finish a short novel': 30,
      }),
      outlineMiddleGoal('Talk every week', {
        'Find a tutor': 60,
        'Order at the café in Spanish': 30,
        'Chat for 15 minutes': 0,
      }),
    ],
  },
  {
    title: 'Save for a home',
    area: 'Finance',
    children: [
      outlineMiddleGoal('Spend less', {
        'Track expenses for a month': 100,
        'Cook on weekdays': 60,
        'Cancel unused subscriptions': 40,
      }),
      outlineMiddleGoal('Grow the deposit', {
        'Open a savings account': 40,
        'Save the first 5,000': 10,
        'Compare three mortgages': 0,
      }),
    ],
  },
];

const RUN = { text: 'Easy 6 km run', linkedGoalId: 'Run three times a week' };
const FLASHCARDS = { text: 'Review 20 flashcards', linkedGoalId: 'Learn 1,000 words' };
const ROUTINE: DailyGoalOutline[] = [
  FLASHCARDS,
  RUN,
  { text: 'Drink 2 L of water' },
  { text: 'Stretch for ten minutes', linkedGoalId: 'Stretch after every run' },
  { text: 'Cook dinner', linkedGoalId: 'Cook on weekdays' },
];
const TODAY: DailyGoalOutline[] = [
  { ...RUN, done: true },
  { ...FLASHCARDS, done: true },
  { text: 'Pack lunch', done: true },
  { text: 'Read one chapter in Spanish', linkedGoalId: 'Finish a short novel' },
  { text: 'Water the plants' },
];
const DONE_COUNTS = [2, 5, 3, 4, 1, 5, 4, 2, 5, 3, 2, 0, 4, 5, 3];
const HISTORY_DAY_COUNT = DONE_COUNTS.length * 4;

export function createSampleData(): PlannerData {
  const now = new Date();
  const today = toDateKey(now);
  const history = listDatesUntil(shiftDate(today, -1), HISTORY_DAY_COUNT).flatMap(
    (date, dayIndex) => {
      const doneCount = DONE_COUNTS[dayIndex % DONE_COUNTS.length] ?? 0;
      return buildDailyGoals(
        date,
        ROUTINE.map((item, index) => ({ ...item, done: index < doneCount })),
      );
    },
  );
  const createdAt = subMonths(now, 10);
  const dailyGoals = [...history, ...buildDailyGoals(today, TODAY)];
  return buildPlannerData('Mina', createdAt, buildGoals(SAMPLE_GOALS, createdAt), dailyGoals);
}

export function createCompletedData(): PlannerData {
  const { profile, goals, dailyGoalsByMonth } = createSampleData();
  return buildPlannerData(
    profile.name,
    new Date(profile.createdAt),
    goals.map((goal) => (goal.level === 'detail' ? { ...goal, progress: 100 } : goal)),
    listAllDailyGoals(dailyGoalsByMonth).map((item) => ({
      ...item,
      done: true,
      doneAt: item.createdAt,
    })),
  );
}

/** The sample with every text at its maximum length. */
export function createLongTextData(): PlannerData {
  const { profile, goals, dailyGoalsByMonth } = createSampleData();
  const extendText = (text: string, length: number) =>
    text.padEnd(length - 1, ' with wonderfully wordy and meandering amendments') + '!';
  return buildPlannerData(
    'Wilhelmina-Maximiana',
    new Date(profile.createdAt),
    goals
      .map((goal) => ({
        ...goal,
        title: extendText(goal.title, 60),
        note: extendText('Remember', 300),
      }))
      .map((goal) =>
        goal.level === 'large' ? { ...goal, area: extendText(goal.area ?? '', 20) } : goal,
      ),
    listAllDailyGoals(dailyGoalsByMonth).map((item) => ({
      ...item,
      text: extendText(item.text, 80),
    })),
  );
}
