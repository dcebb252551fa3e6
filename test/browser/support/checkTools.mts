// Runs before the tests, so that a missing tool is named at once and not minutes in.
import {createScratchDatabase} from '../../../dev/server/database';
import {findChromium} from './chromium';

function complain(problem: string) {
  console.error(problem);
  process.exitCode = 1;
}

if (!findChromium()) {
  complain(
    `Chromium was not found ${process.env.CHROMIUM_PATH ? `at ${process.env.CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
}

await createScratchDatabase().then(
  database => database.drop(),
  error => complain(error.message),
);
