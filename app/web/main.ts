/// <reference types="vite/client" />
import { preloadResources } from './preloadResources';
import './styleSheets';

// Browsers offer the camera, locks and offline start only in a secure context.
if (window.isSecureContext) {
  void import('./startApp').then(({ startApp }) => startApp());
  preloadResources();

  // A new release's service worker deletes the lazy chunks of the running release.
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    window.addEventListener('vite:preloadError', () => window.location.reload());
  });
} else {
  document.body.textContent =
    'Putlog needs a secure connection. Open it at an address that starts with https://.';
}
