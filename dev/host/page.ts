import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const ROOT = join(__dirname, '../..');
export const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';

const read = (file: string): string =>
  readFileSync(join(ROOT, 'dev', file), 'utf8');

export function renderPage(serverUrl: string): string {
  return read('index.html')
    .replace(
      '<style>',
      `<style>${read('phone/screen.css')}${read('panel/panel.css')}`,
    )
    .replace('%SERVER_URL%', serverUrl)
    .replace('%BUNDLE_URL%', BUNDLE_URL);
}
