import '@fontsource-variable/inter/wght.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { PlatformServices } from '../src/platform/PlatformServices';
import './global.css';

export function renderApp(services: PlatformServices): void {
  // Loaded while the cache is read, so that the first screen is not laid out in fallback fonts.
  for (const family of ['Inter Variable', 'Ionicons'])
    document.fonts.load(`1em '${family}'`).catch(() => undefined);

  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  // An error that a boundary catches still reaches the window's `error` listeners.
  const root = createRoot(container, { onCaughtError: (error) => reportError(error) });
  root.render(<App services={services} />);
}
