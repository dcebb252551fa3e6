import type {BrowserContext} from '@playwright/test';

/**
 * Chromium's own reports of calls that failed, which the app expects and handles.
 * The last is how it words a call that a restart cut off.
 */
const NETWORK_FAILURE =
  /^(Failed to load resource|WebSocket connection to)|access the `loopback` address space/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_FAILURE.test(message.text())) {
      errors.push(message.text());
    }
  });
}
