import vehicles from './vehicles.json';

type Make = (typeof vehicles.makes)[number];

/** "Citroën", "citroen" and "C.I.T.R.O.E.N" are one. */
export function carKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

const NICKNAMES = new Map([
  ['vw', 'volkswagen'],
  ['merco', 'mercedesbenz'],
]);

/** 0 for the name itself, 1 for its beginning, 2 for a part of it or a version of it, else null. */
function closeness(name: string, typed: string): number | null {
  const key = carKey(name);
  if (key === typed) return 0;
  if (key.startsWith(typed)) return 1;
  return key.includes(typed) || (key.length > 1 && typed.startsWith(key)) ? 2 : null;
}

/** Keeps the catalogue's order, which puts the common ones first, among equals. */
function ranked<Item>(items: readonly Item[], rank: (item: Item) => number | null): Item[] {
  return items
    .flatMap((item) => {
      const place = rank(item);
      return place === null ? [] : { item, place };
    })
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

function matchingMakes(typed: string): Make[] {
  const key = NICKNAMES.get(carKey(typed)) ?? carKey(typed);
  return ranked(vehicles.makes, ({ make_display }) => closeness(make_display, key));
}

export function suggestMakes(typed: string): string[] {
  return matchingMakes(typed).map(({ make_display }) => make_display);
}

/** The year only ranks: a model is never hidden by it, as the catalogue's years are approximate. */
export function suggestModels(make: string, typed: string, year?: number): string[] {
  const [found] = carKey(make) === '' ? [] : matchingMakes(make);
  const models = vehicles.models.filter(({ model_make_id }) => model_make_id === found?.make_id);
  return ranked(models, ({ model_name, from, to }) => {
    const near = closeness(model_name, carKey(typed));
    const outOfItsTime = year !== undefined && (year < from || year > (to ?? Infinity));
    return near === null ? null : 2 * near + Number(outOfItsTime);
  }).map(({ model_name }) => model_name);
}
