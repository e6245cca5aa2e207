import { Appearance } from 'react-native';

import { deviceAppearance } from '../../../src/services/appearance/deviceAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the preference "%s" sets the colour scheme "%s"', async (preference, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => undefined);
  await deviceAppearance.applyTheme(preference, '#000000');
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
