import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '../../../src/domain/exportFile';
import {
  applyGoalDeletion,
  describeGoalDeletion,
  revertGoalDeletion,
} from '../../../src/domain/goalDeletion';
import { moveGoalToParent, swapSiblings } from '../../../src/domain/goalMoves';
import { addGoals } from '../../../src/domain/goals';
import { getGoalTree } from '../../../src/domain/goalTree';
import { updateProfile } from '../../../src/domain/plannerData';
import { plannerDataArbitrary } from '../../support/arbitraries';
import { createContext, createDraft, NOW, toBytes, toExportJson } from '../../support/data';

function expectRoundTrip(data) {
  expect(parseBackup(toBytes(serializeBackup(data, NOW)))).toEqual({
    backup: {
      exportedAt: NOW.toISOString(),
      data: updateProfile(data, { aiConsent: false, aiConsentAt: null }),
    },
  });
}

function expectRefusedOrValid(bytes) {
  const result = parseBackup(bytes);
  if (result.backup) expectRoundTrip(result.backup.data);
  else expect(result.error.code).toEqual(expect.any(String));
}

test('export then import is the identity, apart from the consent', () => {
  fc.assert(fc.property(plannerDataArbitrary, expectRoundTrip));
});

test('a file with any corrupted byte is refused or imports as a valid state', () => {
  fc.assert(
    fc.property(plannerDataArbitrary, fc.nat(), fc.nat(255), (data, index, byte) => {
      const bytes = toBytes(serializeBackup(data, NOW));
      bytes[index % bytes.length] = byte;
      expectRefusedOrValid(bytes);
    }),
    { numRuns: 1000 },
  );
});

test('a file with any corrupted field is refused or imports as a valid state', () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, 'goal-0', 'goal-0-0', 'large', 'middle'),
  );
  fc.assert(
    fc.property(
      plannerDataArbitrary,
      fc.nat(),
      fc.nat(),
      valueArbitrary,
      (data, recordIndex, fieldIndex, value) => {
        const file = toExportJson(data);
        const records = [file, file.profile, ...file.goals, ...file.dailyGoals];
        const record = records[recordIndex % records.length];
        const fields = Object.keys(record);
        record[fields[fieldIndex % fields.length]] = value;
        expectRefusedOrValid(toBytes(JSON.stringify(file)));
      },
    ),
    { numRuns: 1000 },
  );
});

test('any sequence of add, move, delete and undo leaves a valid state that round-trips', () => {
  const operationArbitrary = fc.tuple(
    fc.constantFrom('add', 'move', 'swap', 'delete', 'undo'),
    fc.nat(),
    fc.nat(),
  );

  function applyOperation(data, deletions, [name, firstIndex, secondIndex]) {
    const [goal, other] = [firstIndex, secondIndex].map(
      (index) => data.goals[index % data.goals.length],
    );
    if (name === 'undo' && deletions.length > 0) {
      return revertGoalDeletion(data, deletions[firstIndex % deletions.length]);
    }
    if (goal && name === 'move') return moveGoalToParent(data, goal.id, other.id, NOW);
    if (goal && name === 'swap') return swapSiblings(data, goal.id, other.id, NOW);
    if (goal && name === 'delete') {
      deletions.push(describeGoalDeletion(data, goal.id));
      return applyGoalDeletion(data, deletions.at(-1));
    }
    const childLevel = { large: 'middle', middle: 'detail' }[goal?.level];
    const position = childLevel
      ? { level: childLevel, parentId: goal.id }
      : { level: 'large', parentId: null };
    return addGoals(data, position, [createDraft({ title: 'New', area: 'Mind' })], createContext());
  }

  fc.assert(
    fc.property(
      plannerDataArbitrary,
      fc.array(operationArbitrary, { minLength: 10, maxLength: 40 }),
      (initial, operations) => {
        const deletions = [];
        const data = operations.reduce(
          (current, operation) => applyOperation(current, deletions, operation),
          initial,
        );
        expect(getGoalTree(data.goals).nodesById.size).toBe(data.goals.length);
        expectRoundTrip(data);
      },
    ),
  );
});
