import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const LONGEST_MS = 60_000;

/**
 * Sets a Typst template in a folder that holds its pictures. The template reads `data.json`, where
 * users' text is only ever a string. A process of its own keeps the server answering meanwhile,
 * and gives all the memory back.
 */
export async function typeset(folder: string, template: URL, data: object): Promise<Readable> {
  await copyFile(template, join(folder, 'main.typ'));
  await writeFile(join(folder, 'data.json'), JSON.stringify(data));

  const compiler = fork(new URL('compile.ts', import.meta.url), [folder], {
    execArgv: ['--import', TSX],
    timeout: LONGEST_MS,
  });
  const [code] = (await once(compiler, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`Typst ended with ${String(code)}`);
  return createReadStream(join(folder, 'main.pdf'));
}
