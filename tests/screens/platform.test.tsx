import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import {
  advanceTime,
  deleteGoal,
  expectSelectedTab,
  expectText,
  getButton,
  openGoalMenu,
  pressControl,
  queryButton,
  startApp,
  typeText,
} from '../support/app';
import { createData, outlineFitnessPlan } from '../support/data';

const data = createData({ goals: [outlineFitnessPlan()] });

async function emitDeviceEvent(eventName, payload = undefined) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await advanceTime(400);
}

test('a toast is shown above the keyboard', async () => {
  await startApp(data, 'Tree');
  await emitDeviceEvent('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } });
  await deleteGoal('Run');
  const container = screen.UNSAFE_getByProps({
    position: 'bottom',
    isVisible: true,
    avoidKeyboard: false,
  });
  expect(container.props.bottomOffset).toBeGreaterThan(300);
});

test('a sheet dismisses the keyboard that would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await startApp(data, 'Today');
  await pressControl('Link to a goal');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a confirmation hides the editor under it from screen readers', async () => {
  await startApp(data, 'Tree');
  await pressControl('Run, 0%');
  await pressControl('Delete goal');
  expect(queryButton('Save')).toBeNull();
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    const pressBack = () => emitDeviceEvent('hardwareBackPress', {});

    beforeEach(() => jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined));

    test('closes a sheet', async () => {
      await startApp(data, 'Tree');
      await openGoalMenu('Run');
      await pressBack();
      expectSelectedTab('Tree');
    });

    test('closes the centre menu', async () => {
      await startApp(data, 'Tree');
      await pressControl('Add');
      await pressBack();
      expect(getButton('Run, 0%')).toBeOnTheScreen();
    });

    test('closes the search', async () => {
      await startApp(data, 'Tree');
      await pressControl('Search');
      await pressBack();
      expect(getButton('Search')).toBeOnTheScreen();
    });

    test('asks before it discards changes', async () => {
      await startApp(data, 'Tree');
      await pressControl('Run, 0%');
      await typeText('Title', 'Jog');
      await pressBack();
      expectText('Discard your changes?');
    });

    test('returns from the name step to the tutorial', async () => {
      await startApp();
      await pressControl('Skip');
      await pressBack();
      expectText('Big goals, small steps');
    });
  });
}
