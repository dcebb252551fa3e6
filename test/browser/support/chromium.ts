import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | null {
  const {CHROMIUM_PATH} = process.env;
  const paths = (CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES).map(name =>
    which.sync(name, {nothrow: true}),
  );
  return paths.find(Boolean) ?? null;
}
