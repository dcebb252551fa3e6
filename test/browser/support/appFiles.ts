import {join} from 'node:path';
import type {BrowserContext} from '@playwright/test';
import {BUNDLE_URL, renderPage, ROOT} from '../../../dev/host/page';

/** Nothing listens here. Passkeys need the name `localhost`. */
export const APP_ORIGIN = 'http://localhost:8080';

/** Answers for the app's own files, which a phone holds whether it is online or not. */
export function installApp(
  context: BrowserContext,
  serverUrl: string,
  bundlePath = process.env.DAYHAUL_TEST_BUNDLE,
) {
  return context.route(`${APP_ORIGIN}/**`, route => {
    const {pathname, search} = new URL(route.request().url());
    if (pathname === '/') {
      return route.fulfill({
        contentType: 'text/html',
        body: renderPage(serverUrl),
      });
    }
    return route.fulfill({
      path:
        pathname + search === BUNDLE_URL
          ? bundlePath
          : join(ROOT, decodeURIComponent(pathname).replace('/assets/', '')),
    });
  });
}
