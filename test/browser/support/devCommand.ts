import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT} from '../../../dev/host/page';

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
export function runDev(settings: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: ROOT,
    // Playwright forces colour, and Node warns when that meets a user's NO_COLOR.
    env: {...process.env, FORCE_COLOR: undefined, ...settings},
    detached: true,
  });
  // The pipes close only once every process that it started has gone.
  const ended = once(child, 'close');
  let output = '';

  const address = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        output += text;
        const printed = /^Open (\S+)\n/m.exec(output);
        if (printed) {
          resolve(printed[1]);
        }
      });
    }
    ended.then(() => reject(new Error(output.trim())), reject);
  });

  return {
    /** Rejects with all that was printed, if the command ends first. */
    address,
    async pressCtrlC() {
      if (child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid!, 'SIGINT');
      }
      await ended;
    },
  };
}
