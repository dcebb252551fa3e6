import {expect, type Page} from '@playwright/test';
import type {Signal} from '../../../dev/panelData';
import type {RadioLink} from '../../../dev/host/radioLink';
import type {
  Disk,
  PermissionSetting,
  PhoneState,
} from '../../../dev/phone/state';
import type {PermissionName} from '../../../src/device';
import {APP_ORIGIN} from './appFiles';
import {inspect} from './inspect';

const GOOD_ACCURACY_M = 10;

/** One phone with the app on it. `page` is its screen; the methods are the world around it. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly link: RadioLink,
  ) {}

  /** Kills the app and opens it again, online or not. */
  async restart() {
    await this.page.goto(`${APP_ORIGIN}/?bare`);
  }

  /** Kills the app and leaves it closed. */
  async closeApp() {
    await this.change({appClosed: true});
    await this.restart();
  }

  openApp() {
    return this.change({appClosed: false, inForeground: true});
  }

  /** Resolves when the job tells the system that it is done. */
  runBackgroundJob() {
    return this.page.evaluate(() => window.phone.runBackgroundJob());
  }

  /** Nothing on screen says when a draft has been written, so wait for it before a restart. */
  untilDrafted(text: string | RegExp) {
    return this.untilStored('/draft/', text);
  }

  async untilStored(partOfKey: string, text: string | RegExp) {
    const readRows = async (part: string) => {
      const {storage} = window.phone;
      const keys = await storage.getAllKeys();
      const rows = await storage.getMany(
        keys.filter(key => key.includes(part)),
      );
      return Object.values(rows).join();
    };
    await expect
      .poll(() => this.page.evaluate(readRows, partOfKey))
      .toMatch(text);
  }

  async switchOff() {
    await this.page.context().close();
    this.link.close();
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    // Chromium leaves an open WebSocket alive.
    this.link.setSignal('none');
  }

  async goOnline() {
    this.link.setSignal('good');
    await this.page.context().setOffline(false);
  }

  /** Changes what gets through to the server, without telling the phone. */
  setSignal(signal: Signal) {
    this.link.setSignal(signal);
  }

  now() {
    return this.page.evaluate(() => window.phone.clock.now());
  }

  /** Timers and scheduled notifications that fall due fire. A negative `ms` sets the clock back. */
  moveClock(ms: number) {
    return this.page.evaluate(by => window.phone.clock.move(by), ms);
  }

  /** Sets the phone's clock ahead or back. No time passes. */
  missetClock(ms: number) {
    return this.page.evaluate(by => window.phone.clock.misset(by), ms);
  }

  /** Waits until the app takes fixes, and gives it exactly one. A site will do as the position. */
  async sendFix({
    lat,
    lng,
    accuracyM = GOOD_ACCURACY_M,
  }: {
    lat: number;
    lng: number;
    accuracyM?: number;
  }) {
    await expect
      .poll(() => this.read('watchingLocation'), 'the app takes fixes')
      .toBe(true);
    await this.page.evaluate(place => window.phone.gps.sendFix(place), {
      lat,
      lng,
      accuracyM,
    });
  }

  /** Holds a code in front of the camera until the scanner has read it. */
  scanText(codeInView: string) {
    return this.change({codeInView});
  }

  scanImage(png: Buffer) {
    return this.page.evaluate(
      address => window.phone.scanImage(address),
      `data:image/png;base64,${png.toString('base64')}`,
    );
  }

  breakCamera() {
    return this.change({cameraWorks: false});
  }

  setPermission(name: PermissionName, setting: PermissionSetting) {
    return this.page.evaluate(
      args => window.phone.permissions.change(...args),
      [name, setting] as const,
    );
  }

  setForeground(inForeground: boolean) {
    return this.change({inForeground});
  }

  setDisk(disk: Disk) {
    return this.change({disk});
  }

  /** Every notification that has fired, oldest first. */
  notifications() {
    return this.read('tray');
  }

  async sharedImages() {
    const shared = await this.read('shared');
    return shared.map(({fileName, base64}) => ({
      fileName,
      png: Buffer.from(base64, 'base64'),
    }));
  }

  read<Key extends keyof PhoneState>(key: Key): Promise<PhoneState[Key]> {
    return this.page.evaluate(name => window.phone.store.get()[name], key);
  }

  inspect(name: string) {
    return inspect(this.page, name);
  }

  private change(state: Partial<PhoneState>) {
    return this.page.evaluate(change => window.phone.store.set(change), state);
  }
}
