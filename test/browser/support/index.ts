import {test as base, expect} from '@playwright/test';
import {forBrowserAt} from '../../../dev/host/forBrowser';
import {openRadioLink} from '../../../dev/host/radioLink';
import type {LastingState} from '../../../dev/phone/state';
import {smtpMailer} from '../../../server/src';
import {
  signInAgain,
  startServer,
  type Account,
  type TestServer,
} from '../../../server/test/support';
import {APP_ORIGIN, installApp} from './appFiles';
import {foundCompany, type Company} from './company';
import {collectErrors} from './consoleErrors';
import {startMailServer, type MailServer} from './mailServer';
import {Phone} from './Phone';

export {expect};
export {postTaps, type PastTap} from '../../../dev/demo/postTaps';
export type {Account, Company, Phone};

interface PhoneOptions {
  /** Opens the app signed in, with a session of the phone's own. */
  as?: Account;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  /** Those not named are granted. */
  permissions?: Partial<LastingState['permissions']>;
  /** What the phone's clock reads at the start. It keeps running. */
  time?: number;
}

interface TestFixtures {
  company: Company;
  /** The test fails unless this is empty at its end. */
  consoleErrors: string[];
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

interface WorkerFixtures {
  mail: MailServer;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mail: [
    async ({}, provide) => {
      const mail = await startMailServer();
      await provide(mail);
      await mail.stop();
    },
    {scope: 'worker'},
  ],

  server: [
    async ({mail}, provide) => {
      const server = await startServer({
        ...forBrowserAt(APP_ORIGIN),
        mailer: smtpMailer(mail.url, 'Dayhaul <dayhaul@example.com>'),
        log: {level: 'error'},
      });
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  company: async ({server, mail}, provide) =>
    provide(await foundCompany(server.url, mail)),

  consoleErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'errors in the console').toEqual([]);
  },

  openPhone: async ({browser, server, consoleErrors}, provide) => {
    const phones: Phone[] = [];

    await provide(
      async ({
        as,
        colorScheme,
        width = 390,
        height = 844,
        permissions,
        time,
      } = {}) => {
        const state: Partial<LastingState> = {
          signInWith: as && (await signInAgain(server, as)).token,
          clockOffsetMs: time && time - Date.now(),
          permissions: {
            alarms: 'granted',
            camera: 'granted',
            location: 'granted',
            notifications: 'granted',
            ...permissions,
          },
        };
        const context = await browser.newContext({
          colorScheme,
          viewport: {width, height},
          // Chromium takes a page that the test serves for a public one.
          permissions: ['local-network-access'],
          storageState: {
            cookies: [],
            origins: [
              {
                origin: APP_ORIGIN,
                localStorage: [{name: 'phone-1', value: JSON.stringify(state)}],
              },
            ],
          },
        });
        collectErrors(context, consoleErrors);
        const link = await openRadioLink(server.url);
        await installApp(context, link.url);

        const phone = new Phone(await context.newPage(), link);
        phones.push(phone);
        await phone.restart();
        return phone;
      },
    );

    await Promise.all(phones.map(phone => phone.switchOff()));
  },
});
