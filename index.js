import './src/device/intlPolyfills';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App';
import { nativeDevice } from './src/device';

const { apiUrl } = Constants.expoConfig.extra;
if (!apiUrl)
  throw new Error('Expected REDLANE_API_URL at build time, such as https://redlane.example.com/api');

function PhoneApp() {
  return <App device={nativeDevice} apiUrl={apiUrl} />;
}

registerRootComponent(PhoneApp);
