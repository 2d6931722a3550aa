import './runtime/contentSecurityPolicy';
import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { createRuntime } from './runtime/runtime';

function renderApp(runtime) {
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <App runtime={runtime} />
    </StrictMode>,
  );
}

// With a top-level await, the bundler splits the entry into some 70 chunks.
createRuntime().then(renderApp);
