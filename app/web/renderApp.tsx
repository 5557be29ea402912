import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { PlatformServices } from '../src/platform/PlatformServices';

export function renderApp(services: PlatformServices): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  // An error that a boundary catches still reaches the window's `error` listeners.
  const root = createRoot(container, { onCaughtError: (error) => reportError(error) });
  root.render(<App services={services} />);
}
