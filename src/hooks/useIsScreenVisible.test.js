import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useIsScreenVisible } from './useIsScreenVisible';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

async function setAppState(appState) {
  AppState.currentState = appState;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(() => listener(appState));
}

describe('useIsScreenVisible', () => {
  it('is false under another screen', async () => {
    useIsFocused.mockReturnValue(false);

    const { result } = await renderHook(useIsScreenVisible);

    expect(result.current).toBe(false);
  });

  it('follows the app into the background and back', async () => {
    useIsFocused.mockReturnValue(true);
    const { result } = await renderHook(useIsScreenVisible);

    await setAppState('background');
    expect(result.current).toBe(false);

    await setAppState('active');
    expect(result.current).toBe(true);
  });
});
