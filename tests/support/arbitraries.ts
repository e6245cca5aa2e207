import * as fc from 'fast-check';

import { NOW, TODAY } from './data';
import { buildDailyGoals, buildGoals, buildPlannerData } from '../../dev/data/records';
import { shiftDate } from '../../src/domain/dates';
import { updateProfile } from '../../src/domain/plannerData';

fc.configureGlobal({ seed: 20270110, numRuns: 200 });

const text = fc.string({ unit: 'grapheme', minLength: 1 }).filter((value) => value.trim() !== '');
const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createOutlinesArbitrary(depth) {
  if (depth === 0) return fc.constant([]);
  const outline = fc.record({
    title: text,
    note: fc.string({ unit: 'binary' }),
    area: fc.oneof(fc.constantFrom('Health', 'Mind'), text),
    progress: fc.integer({ min: 0, max: 100 }),
    children: createOutlinesArbitrary(depth - 1),
  });
  return fc.array(outline, { maxLength: 4 });
}

function assignIds(outlines, prefix = 'goal') {
  return outlines.map((outline, index) => {
    const id = `${prefix}-${index}`;
    return { ...outline, id, children: assignIds(outline.children, id) };
  });
}

export const plannerDataArbitrary = fc
  .record({
    outlines: createOutlinesArbitrary(3),
    items: fc.array(
      fc.record({
        text,
        done: fc.boolean(),
        dayOffset: fc.integer({ min: -1500, max: 2 }),
        linkIndex: fc.nat(40),
      }),
      { maxLength: 20 },
    ),
    profile: fc.record({
      name: text,
      theme: fc.constantFrom('system', 'light', 'dark'),
      remindersEnabled: fc.boolean(),
      inactivityDays: fc.constantFrom(1, 2, 3, 5, 7, 14),
      aiConsent: fc.boolean(),
      aiConsentAt: fc.option(timestamp),
      lastProgressAt: fc.option(timestamp),
    }),
  })
  .map(({ outlines, items, profile }) => {
    const goals = buildGoals(assignIds(outlines), NOW);
    const detailIds = goals.filter(({ level }) => level === 'detail').map(({ id }) => id);
    const dailyGoals = items.flatMap(({ dayOffset, linkIndex, ...fields }, index) =>
      buildDailyGoals(shiftDate(TODAY, dayOffset), [
        { ...fields, id: `daily-${index}`, linkedGoalId: detailIds[linkIndex] ?? null },
      ]),
    );
    return updateProfile(buildPlannerData('', NOW, goals, dailyGoals), profile);
  });
