import { useNavigationState } from '@react-navigation/native';

/** Returns `canOpenScreen(name)`. Screens are registered by privilege, so the navigator holds the answer. */
export function useCanOpenScreen() {
  const routeNames = useNavigationState((state) => state.routeNames);
  return (screenName) => routeNames.includes(screenName);
}
