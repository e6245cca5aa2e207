import { getGoalTree } from '../../../src/domain/goalTree';
import { listPickerNodes } from '../../../src/domain/search';
import { listTreeRows } from '../../../src/domain/treeRows';
import { createData, LANGUAGE_PLAN, outlineFitnessPlan } from '../../support/data';

const PLANS = [outlineFitnessPlan(), LANGUAGE_PLAN];

function listRows({ expandedIds = [], ...view }, goals = PLANS) {
  const rows = listTreeRows(getGoalTree(createData({ goals }).goals), {
    areaFilter: null,
    searchQuery: '',
    isCompletedExpanded: false,
    justFinishedGoalId: null,
    expandedGoalIds: new Set(expandedIds),
    ...view,
  });
  return rows.map(({ kind, goalId }) =>
    ['addChild', 'completedHeader'].includes(kind) ? kind : goalId,
  );
}

test('only the children of expanded goals are listed', () => {
  expect(listRows({ expandedIds: ['Get fit', 'Speaking'] })).toEqual([
    'Get fit',
    'Cardio',
    'Learn French',
  ]);
});

test('an expanded goal without children offers to add one', () => {
  expect(listRows({ expandedIds: ['A'] }, [{ title: 'A' }])).toEqual(['A', 'addChild']);
});

test('the filter lists one area', () => {
  expect(listRows({ areaFilter: 'Learning' })).toEqual(['Learn French']);
});

describe('a finished large goal', () => {
  const plans = [outlineFitnessPlan(100, 100), LANGUAGE_PLAN];

  test('is inside the collapsed Completed section', () => {
    expect(listRows({}, plans)).toEqual(['Learn French', 'completedHeader']);
  });

  test('is listed when the section is expanded', () => {
    expect(listRows({ isCompletedExpanded: true }, plans)).toEqual([
      'Learn French',
      'completedHeader',
      'Get fit',
    ]);
  });

  test('is found by search', () => {
    expect(listRows({ searchQuery: 'fit' }, plans)).toEqual(['Get fit']);
  });
});

describe('search', () => {
  test.each([
    ['case', 'ORDER'],
    ['accents in the title', 'cafe'],
    ['accents in the query', 'örder'],
    ['word order', 'café order'],
    ['whether the word is in the note', 'croissant'],
  ])('shows a match under its ancestors, ignoring %s', (_name, searchQuery) => {
    expect(listRows({ searchQuery })).toEqual(['Learn French', 'Speaking', 'Order at a café']);
  });

  test('ignores a stroke through a letter', () => {
    expect(listRows({ searchQuery: 'lodz' }, [{ title: 'Visit Łódź' }])).toEqual(['Visit Łódź']);
  });

  test('does not interpret the query as a pattern', () => {
    expect(listRows({ searchQuery: '.*' })).toEqual([]);
  });

  test('in a picker lists the options under a matching ancestor', () => {
    const nodes = listPickerNodes(
      getGoalTree(createData({ goals: PLANS }).goals),
      'detail',
      'cardio',
    );
    expect(nodes.map(({ goal }) => goal.id)).toEqual(['Get fit', 'Cardio', 'Run', 'Swim']);
  });
});
