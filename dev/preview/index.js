import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { browserDevice } from './device';

function PreviewApp() {
  return <App device={browserDevice} apiUrl={process.env.EXPO_PUBLIC_API_URL} />;
}

registerRootComponent(PreviewApp);
