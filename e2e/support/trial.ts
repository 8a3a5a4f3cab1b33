import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../apps/server/src/cli.ts', import.meta.url));

/** Runs `vigie demo`, as `npm start` does. */
export async function startTrial(DATA_DIR, PORT = '0') {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, 'demo'], {
    env: { ...process.env, DATA_DIR, PORT, RATE_LIMIT_FACTOR: '10' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    ended.then(() => reject(new Error(`The trial did not start: ${output}`)));
    child.stdout.on('data', (text) => {
      const [address] = /http:\S+(?=\n)/.exec((output += text)) ?? [];
      if (address) resolve(address);
    });
  });
  const stop = () => (child.kill(), ended);
  return { url, stop, errors: () => output.split('\n').filter((line) => line.startsWith('{')) };
}
