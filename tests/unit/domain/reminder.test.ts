import { computeReminderDate, getNextReminderTime } from '../../../src/domain/reminder';
import { createData, outlineFitnessPlan } from '../../support/data';

function createReminderData(profile, goals = [outlineFitnessPlan()]) {
  return createData({ goals, profile: { remindersEnabled: true, ...profile } });
}

test.each([
  ['America/New_York', '2027-01-14T23:30:00-05:00', 1, '2027-01-15T20:00:00-05:00'],
  ['America/New_York', '2027-03-13T09:00:00-05:00', 1, '2027-03-14T20:00:00-04:00'],
  ['America/New_York', '2027-11-06T00:10:00-04:00', 2, '2027-11-08T20:00:00-05:00'],
  ['Europe/Berlin', '2027-03-27T23:30:00+01:00', 1, '2027-03-28T20:00:00+02:00'],
  ['Asia/Seoul', '2027-01-14T00:30:00+09:00', 3, '2027-01-17T20:00:00+09:00'],
  ['Asia/Kathmandu', '2027-12-25T12:00:00+05:45', 14, '2028-01-08T20:00:00+05:45'],
  ['Pacific/Auckland', '2027-04-03T21:00:00+13:00', 1, '2027-04-04T20:00:00+12:00'],
])(
  'in %s, progress at %s plus %i days is due at %s',
  (timeZone, progressAt, inactivityDays, expected) => {
    setTimeZone(timeZone);
    const data = createReminderData({
      lastProgressAt: new Date(progressAt).toISOString(),
      inactivityDays,
    });
    expect(computeReminderDate(data)).toEqual(new Date(expected));
  },
);

test('without progress the count starts at the earliest goal', () => {
  const data = createReminderData({ inactivityDays: 2 });
  data.goals[2] = { ...data.goals[2], createdAt: new Date(2027, 0, 5, 8).toISOString() };
  expect(computeReminderDate(data)).toEqual(new Date(2027, 0, 7, 20));
});

test('there is no reminder without goals', () => {
  expect(computeReminderDate(createReminderData({}, []))).toBeNull();
});

test('there is no reminder by default', () => {
  expect(computeReminderDate(createData({ goals: [outlineFitnessPlan()] }))).toBeNull();
});

test.each([
  [19, 14],
  [20, 15],
])('at %i:00 on the 14th the next reminder time is on the %ith', (hour, expectedDay) => {
  expect(getNextReminderTime(new Date(2027, 0, 14, hour))).toEqual(
    new Date(2027, 0, expectedDay, 20),
  );
});
