import { buildDailyGoals, buildGoals, buildPlannerData } from '../../dev/data/records';
import { listDailyGoals } from '../../src/domain/dailyGoals';
import { serializeBackup } from '../../src/domain/exportFile';
import { EMPTY_GOAL_DRAFT } from '../../src/domain/goals';
import { getChildren, getGoalTree } from '../../src/domain/goalTree';
import { updateProfile } from '../../src/domain/plannerData';

export const NOW = new Date(2027, 0, 14, 9, 41);
export const TODAY = '2027-01-14';
export const YESTERDAY = '2027-01-13';

/** One large goal, one middle goal and two detailed goals. A goal's id is its title. */
export function outlineFitnessPlan(runProgress = 0, swimProgress = 0) {
  const children = [
    { title: 'Run', progress: runProgress },
    { title: 'Swim', progress: swimProgress },
  ];
  return { title: 'Get fit', area: 'Health', children: [{ title: 'Cardio', children }] };
}

export const LANGUAGE_PLAN = {
  title: 'Learn French',
  area: 'Learning',
  children: [
    { title: 'Speaking', children: [{ title: 'Order at a café', note: 'Croissant first' }] },
  ],
};

/** `days` maps a date to the outlines of its daily goals. */
export function createData({ goals = [], days = {}, profile = {} } = {}) {
  const dailyGoals = Object.entries(days).flatMap(([date, items]) => buildDailyGoals(date, items));
  return updateProfile(buildPlannerData('Mina', NOW, buildGoals(goals, NOW), dailyGoals), profile);
}

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function createContext(now = NOW) {
  return { now, createId };
}

export function createDraft(fields) {
  return { ...EMPTY_GOAL_DRAFT, ...fields };
}

export function getNode(data, goalId) {
  return getGoalTree(data.goals).nodesById.get(goalId);
}

export function listChildTitles(data, parentId) {
  return getChildren(getGoalTree(data.goals), parentId).map(({ goal }) => goal.title);
}

export function listItems(data, date = TODAY) {
  return listDailyGoals(data.dailyGoalsByMonth, date);
}

export function toBytes(text) {
  return new TextEncoder().encode(text);
}

export function toExportJson(data) {
  return JSON.parse(serializeBackup(data, NOW));
}
