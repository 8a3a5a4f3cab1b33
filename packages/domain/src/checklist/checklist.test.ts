import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { checklistFor, fitsCheckpoint, missingCheckpoints, readingField, suggestedResult } from '.';
import { FUELS, GEARBOXES } from '../car';
import { READINGS } from './readings';

const petrol = checklistFor(1, { fuel: 'petrol', gearbox: 'manual' });
const codes = petrol.map(({ code }) => code);
const answer = (code, more = {}) => ({
  code,
  result: 'ok',
  findings: [],
  reading: null,
  note: '',
  ...more,
});

describe('the checklist', () => {
  it('has the same 150 codes for every car', () => {
    expect(new Set(codes).size).toBe(150);
    for (const fuel of FUELS) {
      for (const gearbox of GEARBOXES) {
        expect(checklistFor(1, { fuel, gearbox }).map(({ code }) => code)).toEqual(codes);
      }
    }
  });

  it('keeps the codes of version 1 for good', async () => {
    await expect(`${codes.join('\n')}\n`).toMatchFileSnapshot('v1/codes.txt');
  });

  it('looks at a cold engine before starting it, and drives last', () => {
    const order = ['engine.cold', 'engine.coolant', 'static_test.start', 'road_test.moving_off'];
    expect(codes.filter((code) => order.includes(code))).toEqual(order);
  });

  it('is incomplete with a point empty, or not checked without a reason', () => {
    const [first, second, third, ...rest] = codes;
    const answers = [
      answer(second, { result: 'not_checked', note: ' ' }),
      answer(third, { result: 'not_checked', findings: ['no_access'] }),
      ...rest.map((code) => answer(code)),
    ];
    expect(missingCheckpoints(petrol, answers).map(({ code }) => code)).toEqual([first, second]);
  });

  it.each([
    [{ result: 'warning', findings: ['inner_wear'], reading: 2.5 }, true],
    [{ result: 'ok', findings: ['inner_wear'] }, false],
    [{ result: 'defect', findings: ['blue_smoke'] }, false],
    [{ reading: 160 }, false],
  ])('judges whether %j fits a tyre', (given, fits) => {
    const tyre = petrol.find(({ code }) => code === 'tyres.tread_front_left');
    expect(fitsCheckpoint(tyre, answer(tyre.code, given))).toBe(fits);
  });
});

describe('a reading', () => {
  it.each([
    ['tread', '1,6', 1.6, 'warning'],
    ['tread', '1.59 mm', 1.59, 'defect'],
    ['tread', '3mm', 3, 'ok'],
    ['voltage', '12,45 V', 12.45, 'ok'],
    ['chargingVoltage', '16', 16, 'defect'],
    ['batteryHealth', '78 %', 78, 'warning'],
    ['faultCodes', '0', 0, 'ok'],
    ['odometer', '88.000 km', 88_000, null],
  ])('of %s typed as %j is %d, and suggests %s', (kind, typed, value, result) => {
    expect(v.parse(readingField(READINGS[kind]), typed)).toBe(value);
    expect(suggestedResult(READINGS[kind], value)).toBe(result);
  });

  it.each([
    ['tread', '1,600'],
    ['odometer', '88,5'],
  ])('of %s typed as %j is refused', (kind, typed) => {
    expect(() => v.parse(readingField(READINGS[kind]), typed)).toThrow('reading_out_of_range');
  });
});
