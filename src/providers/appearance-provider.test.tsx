import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';

import { updatePreferences, usePreferences } from '@/stores/preferences';

import { AppearanceProvider, useAppearance } from './appearance-provider';

beforeEach(() => updatePreferences(usePreferences.getInitialState()));

it('follows a change of the system reduce-motion setting', () => {
  const { result } = renderHook(useAppearance, { wrapper: AppearanceProvider });
  const listener = jest.mocked(AccessibilityInfo).addEventListener.mock.lastCall?.[1] as unknown;

  act(() => (listener as (isReduced: boolean) => void)(true));

  expect(result.current.isMotionReduced).toBe(true);
});

it("applies the app's color scheme to system views", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  renderHook(useAppearance, { wrapper: AppearanceProvider });

  act(() => updatePreferences({ appearance: 'dark' }));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
