import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  dragSlider,
  expectSelectedTab,
  expectText,
  getButton,
  getField,
  listGoalRows,
  openGoalMenu,
  pressControl,
  queryButton,
  startApp,
  typeText,
} from '../support/app';
import { createData, getNode, LANGUAGE_PLAN, outlineFitnessPlan, TODAY } from '../support/data';

const data = createData({
  goals: [outlineFitnessPlan(35, 80), LANGUAGE_PLAN],
  days: {
    [TODAY]: [
      { text: 'A', done: true, linkedGoalId: 'Run' },
      { text: 'B', linkedGoalId: 'Run' },
    ],
  },
});

async function startInNewLargeGoal(initialData = createData()) {
  const device = await startApp(initialData, 'Tree', { isExpanded: false });
  await pressControl('New large goal');
  return device;
}

async function startInEditor(title) {
  const device = await startApp(data, 'Tree');
  await openGoalMenu(title);
  await pressControl('Edit');
  return device;
}

async function addGoalsInOneVisit(buttonName, titles) {
  await pressControl(buttonName);
  for (const title of titles) {
    await typeText('Title', title);
    await pressControl('Save and add another');
  }
  await pressControl('Done');
}

test('Save from Home returns to the Tree', async () => {
  await startApp(createData());
  await pressControl('Add a large goal');
  await typeText('Title', 'Get fit');
  await pressControl('Health', 'radio');
  await pressControl('Save');
  expectSelectedTab('Tree');
});

test.each(['Enter a title.', 'Pick an area or type your own.'])(
  'an empty form shows "%s"',
  async (expectedError) => {
    await startInNewLargeGoal();
    await pressControl('Save');
    expectText(expectedError);
  },
);

test('a title over the limit shows an error and is not cut', async () => {
  await startInEditor('Run');
  await typeText('Title', 'a'.repeat(61));
  await pressControl('Save');
  expectText('Use 60 characters or fewer.');
  expect(getField('Title')).toHaveDisplayValue('a'.repeat(61));
});

test('typing "health " selects Health', async () => {
  await startInNewLargeGoal();
  await typeText('Your own area', 'health ');
  expect(screen.getByRole('radio', { name: 'Health' })).toBeChecked();
});

test('a typed area is offered again', async () => {
  await startInNewLargeGoal(createData({ goals: [{ title: 'Cross the bay', area: 'Sailing' }] }));
  expect(screen.getByRole('radio', { name: 'Sailing' })).toBeOnTheScreen();
});

test('a double tap on Save creates one goal', async () => {
  const device = await startInNewLargeGoal();
  await typeText('Title', 'Get fit');
  await pressControl('Health', 'radio');
  const { onClick } = getButton('Save').props;
  // Both taps are delivered before the next render.
  act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await advanceTime();
  expect((await device.readStoredData()).goals).toHaveLength(1);
});

test('a new goal clears a filter that would hide it', async () => {
  await startApp(data, 'Tree', { isExpanded: false });
  await pressControl('Learning', 'radio');
  await pressControl('New large goal');
  await typeText('Title', 'Meditate');
  await pressControl('Mind', 'radio');
  await pressControl('Save');
  expect(listGoalRows()).toContain('Meditate, 0%');
});

test('a new goal expands its parent', async () => {
  await startApp(data, 'Tree', { isExpanded: false });
  await addGoalsInOneVisit('Add a middle goal to Get fit', ['Strength']);
  expect(listGoalRows()).toContain('Strength, 0%');
});

test('a plan of 1, 3 and 9 goals takes five visits', async () => {
  const device = await startInNewLargeGoal();
  await typeText('Title', 'Plan');
  await pressControl('Health', 'radio');
  await pressControl('Save');
  await addGoalsInOneVisit('Add a middle goal to Plan', ['A', 'B', 'C']);
  for (const parent of ['C', 'B', 'A']) {
    await addGoalsInOneVisit(
      `Add a detailed goal to ${parent}`,
      [1, 2, 3].map((number) => parent + number),
    );
  }
  expect((await device.readStoredData()).goals).toHaveLength(13);
});

test('the progress of a detailed goal is saved', async () => {
  await startInEditor('Run');
  await dragSlider('Progress', 60);
  await pressControl('Save');
  expect(listGoalRows()).toContain('Run, 60%');
});

test('a rename keeps an imported progress of 35', async () => {
  const device = await startInEditor('Run');
  await typeText('Title', 'Jog');
  await pressControl('Save');
  expect(getNode(await device.readStoredData(), 'Run').goal).toMatchObject({
    title: 'Jog',
    progress: 35,
  });
});

test('a detailed goal shows how many linked daily goals were done', async () => {
  await startInEditor('Run');
  expectText('1 of 2 linked daily goals done');
});

test('a goal with unsaved changes is deleted without a second question', async () => {
  await startInEditor('Cardio');
  await typeText('Title', 'Changed');
  await pressControl('Delete goal');
  await pressControl('Delete');
  expectText('Deleted “Cardio”');
  expectSelectedTab('Tree');
});

describe('leaving the editor', () => {
  async function cancelAfterTyping() {
    const device = await startInEditor('Run');
    await typeText('Title', 'Jog');
    await pressControl('Cancel');
    return device;
  }

  test('without changes asks nothing', async () => {
    await startInEditor('Run');
    await pressControl('Cancel');
    expect(queryButton('Discard')).toBeNull();
  });

  test('keeps the text on "Keep editing"', async () => {
    await cancelAfterTyping();
    await pressControl('Keep editing');
    expect(getField('Title')).toHaveDisplayValue('Jog');
  });

  test('drops the text on "Discard"', async () => {
    await cancelAfterTyping();
    await pressControl('Discard');
    expect(listGoalRows()).toContain('Run, 35%');
  });
});

describe('a template', () => {
  async function previewTemplate() {
    const device = await startApp(createData());
    await pressControl('Start from a template');
    await pressControl('Speak a new language', 'radio');
    return device;
  }

  test('is previewed before it is added', async () => {
    const device = await previewTemplate();
    expectText('Learn one song by heart');
    expect((await device.readStoredData()).goals).toEqual([]);
  });

  test('is added as ordinary goals', async () => {
    await previewTemplate();
    await pressControl('Add this plan');
    expect(listGoalRows()).toEqual([
      'Speak a new language, 0%',
      'Learn the basics, 0%',
      'Train my ear, 0%',
      'Start talking, 0%',
    ]);
  });
});
