import { getExportFileName } from '../../../src/domain/exportFile';
import {
  createData,
  listItems,
  NOW,
  outlineFitnessPlan,
  TODAY,
  toExportJson,
} from '../../support/data';

const data = createData({
  goals: [outlineFitnessPlan(40, 80)],
  days: {
    [TODAY]: [
      { text: 'Jog', linkedGoalId: 'Run' },
      { text: 'Café', done: true },
    ],
  },
});

describe('the export', () => {
  const file = toExportJson(data);

  test('is named after the local date', () => {
    expect(getExportFileName(new Date(2027, 0, 4, 23, 30))).toBe('goals-20270104.json');
  });

  test('has exactly the ExportFile fields', () => {
    expect(file).toEqual({
      format: 'goal-planner-export',
      version: 1,
      exportedAt: NOW.toISOString(),
      profile: data.profile,
      goals: data.goals,
      dailyGoals: listItems(data),
    });
  });

  test.each([
    [
      'profile',
      file.profile,
      'id name createdAt theme remindersEnabled inactivityDays aiConsent aiConsentAt tutorialSeen lastProgressAt',
    ],
    [
      'detailed goal',
      file.goals[2],
      'id level parentId title note area progress order createdAt updatedAt',
    ],
    ['daily goal', file.dailyGoals[0], 'id date text done doneAt linkedGoalId createdAt'],
  ])('has exactly the fields of a %s', (_name, record, fields) => {
    expect(Object.keys(record).sort()).toEqual(fields.split(' ').sort());
  });
});
