import { flushSync } from 'react-dom';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 20_000;

/** Resolves with the first truthy result of `getValue`, or with null after WAIT_TIMEOUT_MS. */
export async function waitForValue<Value>(getValue: () => Value): Promise<Value | null> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const value = getValue();
    if (value) return value;
  }
  return null;
}

/** React Navigation follows the URL on `popstate`. */
export function navigateToPath(path: string): void {
  if (window.location.pathname === path) return;
  window.history.pushState(null, '', path);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

export function closeOpenSheet(): void {
  flushSync(() => document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' })));
}

async function fillInput(selector: string, text: string): Promise<HTMLInputElement | null> {
  const input = await waitForValue(() => document.querySelector<HTMLInputElement>(selector));
  // React ignores an `input` event after an assignment to the element's own `value` property.
  if (input) Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input?.dispatchEvent(new Event('input', { bubbles: true }));
  return input;
}

export async function submitSignInForm(email: string, password: string): Promise<void> {
  navigateToPath('/sign-in');
  const passwordInput = await fillInput('input[autocomplete="current-password"]', password);
  await fillInput('input[type="email"]', email);
  passwordInput?.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
}
