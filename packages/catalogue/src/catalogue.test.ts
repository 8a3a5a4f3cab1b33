import { describe, expect, it } from 'vitest';
import { suggestMakes, suggestModels } from '.';

describe('the catalogue', () => {
  it.each([
    ['citroen', 'Citroën'],
    ['VW', 'Volkswagen'],
    ['mercedes', 'Mercedes-Benz'],
    ['p', 'Peugeot'],
    ['romeo', 'Alfa Romeo'],
  ])('suggests for the make %j, first, %s', (typed, make) => {
    expect(suggestMakes(typed)[0]).toBe(make);
  });

  it.each([
    ['Renault', 'zoe', 'Zoé'],
    ['renault', 'Clio IV', 'Clio'],
    ['BMW', 'serie3', 'Série 3'],
    ['Peugeot', '308', '308'],
  ])('suggests for a %s %j, first, %s', (make, typed, model) => {
    expect(suggestModels(make, typed)[0]).toBe(model);
  });

  it('ranks by the year, and hides nothing for it', () => {
    const [old, recent] = [2002, 2022].map((year) => suggestModels('Peugeot', '20', year));
    expect([old[0], recent[0]]).toEqual(['206', '208']);
    expect([...old].sort()).toEqual([...recent].sort());
  });

  it('has nothing to say of a make that it lacks, or of none', () => {
    expect([suggestModels('Trabant', ''), suggestModels('', 'Clio')]).toEqual([[], []]);
  });
});
