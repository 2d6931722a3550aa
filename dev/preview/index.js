import './preview.css';
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { flushSync } from 'react-dom';
import { create } from 'zustand';
import { App } from '../../src/App';
import { browserDevice } from './device';

const navigationRef = createNavigationContainerRef();
const useIsLaunched = create(() => true);

// With these, `npm run screenshots` restarts the app and opens any screen without loading the page again.
window.preview = {
  navigationRef,
  launchApp: () => useIsLaunched.setState(true),
  closeApp: () => flushSync(() => useIsLaunched.setState(false)),
};

function PreviewApp() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return useIsLaunched() && <App device={browserDevice} apiUrl={apiUrl} navigationRef={navigationRef} />;
}

registerRootComponent(PreviewApp);
