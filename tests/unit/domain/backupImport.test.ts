import { parseBackup } from '../../../src/domain/exportFile';
import { getGoalTree } from '../../../src/domain/goalTree';
import exportFormat1 from '../../fixtures/export-format-1.json';
import {
  createData,
  getNode,
  listItems,
  NOW,
  outlineFitnessPlan,
  toBytes,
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

function parseModified(modifyFile) {
  const file = toExportJson(data);
  modifyFile(file);
  return parseBackup(toBytes(JSON.stringify(file)));
}

describe('an import accepts', () => {
  const text = JSON.stringify(toExportJson(data), null, '\t');

  test.each([
    ['a byte order mark', `\ufeff${text}`],
    ['Windows line endings', text.replaceAll('\n', '\r\n')],
  ])('%s', (_name, variant) => {
    expect(parseBackup(toBytes(variant)).backup.data).toEqual(data);
  });

  test.each([
    [
      'unknown fields',
      (file) =>
        [file, file.profile, file.goals[0], file.dailyGoals[0]].forEach(
          (record) => (record.extra = 1),
        ),
    ],
    ['a progress value on a middle goal', (file) => (file.goals[1].progress = 12)],
    ['a missing area below the large level', (file) => delete file.goals[2].area],
  ])('%s', (_name, modifyFile) => {
    expect(parseModified(modifyFile).backup.data).toEqual(data);
  });

  test('export format 1, whole', () => {
    const { backup } = parseBackup(toBytes(JSON.stringify(exportFormat1)));
    expect(toExportJson(backup.data)).toEqual({ ...exportFormat1, exportedAt: NOW.toISOString() });
  });

  test('goals in any order', () => {
    const { goals } = parseModified((file) => file.goals.reverse()).backup.data;
    expect(getGoalTree(goals).roots).toEqual(getGoalTree(data.goals).roots);
  });

  test('daily goals in any order', () => {
    expect(listItems(parseModified((file) => file.dailyGoals.reverse()).backup.data)).toEqual(
      listItems(data),
    );
  });

  test.each([
    ['2027-01-14T15:00:00Z', '2027-01-14T15:00:00.000Z'],
    ['2027-01-15T00:00:00+09:00', '2027-01-14T15:00:00.000Z'],
    ['2027-01-14T15:00:00.123456+00:00', '2027-01-14T15:00:00.123Z'],
    ['2027-01-14 10:00', '2027-01-14T15:00:00.000Z'],
    ['20270114T150000Z', '2027-01-14T15:00:00.000Z'],
    ['2027-01-14', '2027-01-14T05:00:00.000Z'],
    ['2028-02-29T00:00:00.000Z', '2028-02-29T00:00:00.000Z'],
  ])('the timestamp %s', (timestamp, expected) => {
    expect(parseModified((file) => (file.exportedAt = timestamp)).backup.exportedAt).toBe(expected);
  });

  test('a progress of 35', () => {
    expect(
      getNode(parseModified((file) => (file.goals[2].progress = 35)).backup.data, 'Run').progress,
    ).toBe(35);
  });

  test('text longer than the editor allows', () => {
    const title = 'a'.repeat(200);
    expect(parseModified((file) => (file.goals[0].title = title)).backup.data.goals[0].title).toBe(
      title,
    );
  });

  test('a null area, as Other', () => {
    expect(
      getNode(parseModified((file) => (file.goals[0].area = null)).backup.data, 'Get fit').area,
    ).toBe('Other');
  });

  test.each(['missing', 'Cardio'])('a link to %s, as null', (linkedGoalId) => {
    const { backup } = parseModified((file) => (file.dailyGoals[0].linkedGoalId = linkedGoalId));
    expect(listItems(backup.data)[0].linkedGoalId).toBeNull();
  });

  test('a profile with consent, which it resets', () => {
    const { backup } = parseModified((file) =>
      Object.assign(file.profile, { aiConsent: true, aiConsentAt: file.exportedAt }),
    );
    expect(backup.data.profile).toMatchObject({ aiConsent: false, aiConsentAt: null });
  });
});

describe('an import refuses', () => {
  test.each([
    ['an empty file', toBytes(''), 'notJson'],
    ['a truncated file', toBytes('{"format": "goal-pl'), 'notJson'],
    ['UTF-16', Buffer.from('\ufeff{}', 'utf16le'), 'notUtf8'],
    ['Latin-1', Buffer.from('"café"', 'latin1'), 'notUtf8'],
    ['a JSON array', toBytes('[]'), 'otherFormat'],
    ['JSON null', toBytes('null'), 'otherFormat'],
    ['more than 20 MB', new Uint8Array(20_000_001), 'tooLarge'],
  ])('%s', (_name, bytes, code) => {
    expect(parseBackup(bytes)).toEqual({ error: { code } });
  });

  test.each([
    ['another format', (file) => (file.format = 'todo'), 'otherFormat'],
    ['a newer version', (file) => (file.version = 2), 'newerVersion'],
    ['a missing version', (file) => delete file.version, 'missingField'],
    ['a missing level', (file) => delete file.goals[0].level, 'missingField'],
    ['a missing progress', (file) => delete file.goals[2].progress, 'missingField'],
    ['an unknown level', (file) => (file.goals[0].level = 'huge'), 'invalidValue'],
    ['a blank title', (file) => (file.goals[0].title = ' '), 'invalidValue'],
    ['February 30', (file) => (file.dailyGoals[0].date = '2027-02-30'), 'invalidValue'],
    [
      'February 29 of a common year',
      (file) => (file.dailyGoals[0].date = '2027-02-29'),
      'invalidValue',
    ],
    [
      'a timestamp on April 31',
      (file) => (file.exportedAt = '2027-04-31T00:00:00.000Z'),
      'invalidValue',
    ],
    [
      'a timestamp with a malformed offset',
      (file) => (file.exportedAt = '2027-01-14T00:00+x'),
      'invalidValue',
    ],
    ['duplicate goal ids', (file) => (file.goals[3].id = 'Run'), 'duplicateId'],
    ['duplicate daily goal ids', (file) => file.dailyGoals.push(file.dailyGoals[0]), 'duplicateId'],
    ['a missing parent', (file) => file.goals.shift(), 'missingParent'],
    ['a middle goal without a parent', (file) => (file.goals[1].parentId = null), 'missingParent'],
    [
      'a parent of the wrong level',
      (file) => (file.goals[2].parentId = 'Get fit'),
      'wrongParentLevel',
    ],
    ['a cycle', (file) => (file.goals[0].parentId = 'Run'), 'wrongParentLevel'],
    [
      'goals over 1.9 MB of UTF-8',
      (file) => (file.goals[0].note = '한'.repeat(640_000)),
      'overCapacity',
    ],
    [
      'a month over 1.9 MB',
      (file) => (file.dailyGoals[0].text = 'a'.repeat(1_900_000)),
      'overCapacity',
    ],
    [
      'a profile over 1.9 MB',
      (file) => (file.profile.name = 'a'.repeat(1_900_000)),
      'overCapacity',
    ],
  ])('%s', (_name, modifyFile, code) => {
    expect(parseModified(modifyFile).error.code).toBe(code);
  });

  test('a file without goals, and names the field', () => {
    expect(parseModified((file) => delete file.goals).error).toMatchObject({
      code: 'missingField',
      location: { section: null, field: 'goals' },
    });
  });

  test.each([35.5, 101, -1, '40'])('a progress of %j, and locates it', (value) => {
    expect(parseModified((file) => (file.goals[2].progress = value)).error).toEqual({
      code: 'invalidValue',
      location: { section: 'goals', position: 3, field: 'progress' },
      value,
    });
  });
});
