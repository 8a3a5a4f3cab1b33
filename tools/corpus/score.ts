import { scoreCatalogue } from './catalogue';
import { scorePlaces } from './places';
import { scoreStreets } from './streets';
import { scoreTypedInputs } from './typed-inputs';

const FAILURES_SHOWN = 12;
const folder = process.argv[2] ?? '../shared/data';
const percent = (share: number): string => `${(share * 100).toFixed(1)} %`;

const scores = [
  ...scorePlaces(folder),
  await scoreStreets(folder),
  scoreCatalogue(folder),
  scoreTypedInputs(folder),
];

for (const { name, total, failures, target } of scores) {
  const passed = total - failures.length;
  const met = passed / total >= target;
  if (!met) process.exitCode = 1;
  const figures = `${passed}/${total}, ${percent(passed / total)} (target ${percent(target)})`;
  console.log(`${met ? 'ok    ' : 'MISSED'} ${name}: ${figures}`);
  for (const failure of failures.slice(0, FAILURES_SHOWN)) console.log(`         ${failure}`);
}
