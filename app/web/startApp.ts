import { createWebServices } from '../src/platform/web/createWebServices';
import { renderApp } from './renderApp';

export function startApp(): void {
  renderApp(createWebServices());
}
