import { describe, expect, it } from 'vitest';
import { deviceLanguage, formatterFor } from '.';

const fr = formatterFor('fr');
const en = formatterFor('en');
const plain = (text) => text.replace(/\u00a0/g, '_');
const now = new Date('2027-01-06T22:30:00Z');

describe('formatting', () => {
  it('writes amounts with spaces that never break', () => {
    const written = [fr.money(9200_00), fr.money(9200_50), fr.fee(80_00), fr.rate(1250)];
    expect(written.map(plain)).toEqual(['9_200_€', '9_200,50_€', '80,00_€', '12,5_%']);
    expect([en.money(9200_00), en.fee(80_00)].map(plain)).toEqual(['9,200_€', '80.00_€']);
  });

  it('writes dates and hours the French way', () => {
    expect(plain(fr.date('2027-03-01T10:00Z', 'Europe/Paris'))).toBe('1er_mars 2027');
    expect(plain(fr.date('2027-03-21T10:00Z', 'Europe/Paris'))).toBe('21_mars 2027');
    expect(plain(fr.time('2027-03-01T08:00Z', 'Europe/Paris'))).toBe('9_h');
    expect(plain(fr.time('2027-03-01T23:05Z', 'Europe/Paris'))).toBe('0_h_05');
  });

  it('counts days in the car’s zone', () => {
    expect(fr.shortDay('2027-01-07T08:00Z', 'Europe/Paris', now)).toBe('Demain');
    expect(fr.shortDay('2027-01-07T08:00Z', 'Indian/Reunion', now)).toBe('Aujourd’hui');
    expect(en.shortDay('2027-01-09T08:00Z', 'Europe/Paris', now)).toBe('Sat');
    expect(plain(fr.shortDay('2027-01-16T08:00Z', 'Europe/Paris', now))).toBe('16_janv.');
  });

  it('names the car’s zone when it is not the device’s', () => {
    const place = { commune: 'Nuku-Hiva', timeZone: 'Pacific/Marquesas' };
    expect(plain(fr.slot('2027-01-09T19:30Z', place))).toBe(
      'Samedi 9_janvier, 10_h (heure locale à Nuku-Hiva)',
    );
    const here = { commune: 'Ici', timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
    expect(fr.zoneNote('2027-01-09T19:30Z', here)).toBeNull();
  });

  it('contracts the article of a commune', () => {
    expect(['Le Havre', 'Les Abymes', 'Lesquin', 'La Rochelle'].map(fr.atPlace)).toEqual([
      'au Havre',
      'aux Abymes',
      'à Lesquin',
      'à La Rochelle',
    ]);
  });

  it('follows the first device language that we speak', () => {
    expect(deviceLanguage(['br-FR', 'fr-FR', 'en-GB'])).toBe('fr');
    expect(deviceLanguage(['de-DE'])).toBe('en');
  });
});
