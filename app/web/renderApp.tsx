import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { PlatformServices } from '../src/platform/PlatformServices';
import './global.css';

export function renderApp(services: PlatformServices): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  createRoot(container).render(<App services={services} />);
}
