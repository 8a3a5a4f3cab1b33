import { carKey, suggestMakes, suggestModels } from '@vigie/catalogue';
import { rowsOf } from './rows';
import { score, type Score } from './score-sheet';

/** A row counts when a suggestion names it or its family: "911" for a "911 Carrera S". */
export function scoreCatalogue(folder: string): Score {
  const rows = rowsOf<{ make: string; model: string }>(folder, 'ademe-makes-models.csv');
  return score('Cars in the catalogue', 0.98, rows, ({ make, model }) => {
    const [found = ''] = suggestMakes(make);
    const names = [model, model.replace(/^(MAZDA|MG|CLASSE) /, '')];
    const isListed = names.some((name) =>
      suggestModels(found, name).some((offered) => carKey(name).startsWith(carKey(offered))),
    );
    return isListed ? null : `${make} ${model}`;
  });
}
