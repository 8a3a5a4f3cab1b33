import type { Language } from '@vigie/domain';
import { dateFormats, type DateFormats } from './dates';
import { numberFormats, type NumberFormats } from './numbers';

export { deviceLanguage } from './locales';

interface Whereabouts {
  commune: string;
  timeZone: string;
}

export interface Formatter extends NumberFormats, DateFormats {
  /** "au Havre", "aux Sables-d’Olonne", "à Rouen" */
  atPlace: (commune: string) => string;
  /** "Samedi 9 janvier, 10 h", in the car's zone, which is named when it is not the device's. */
  slot: (start: string, place: Whereabouts) => string;
  /** "heure locale à Saint-Denis", or null when the device shows the same time. */
  zoneNote: (start: string, place: Whereabouts) => string | null;
}

function build(language: Language): Formatter {
  const dates = dateFormats(language);

  const atPlace: Formatter['atPlace'] = (commune) =>
    language === 'fr'
      ? `à ${commune}`.replace(/^à Le /, 'au ').replace(/^à Les /, 'aux ')
      : `in ${commune}`;

  const zoneNote: Formatter['zoneNote'] = (start, { commune, timeZone }) =>
    dates.differsFromDevice(start, timeZone)
      ? `${language === 'fr' ? 'heure locale' : 'local time'} ${atPlace(commune)}`
      : null;

  return {
    ...numberFormats(language),
    ...dates,
    atPlace,
    zoneNote,
    slot: (start, place) => {
      const when = `${dates.day(start, place.timeZone)}, ${dates.time(start, place.timeZone)}`;
      const note = zoneNote(start, place);
      return note ? `${when} (${note})` : when;
    },
  };
}

const formatters: Partial<Record<Language, Formatter>> = {};

export function formatterFor(language: Language): Formatter {
  return (formatters[language] ??= build(language));
}
