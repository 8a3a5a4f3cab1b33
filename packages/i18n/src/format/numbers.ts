import type { Language } from '@vigie/domain';
import { LOCALES, NBSP } from './locales';

export interface NumberFormats {
  number: (value: number) => string;
  /** "9 200 €", with cents only if there are some. */
  money: (cents: number) => string;
  /** "80,00 €": what is charged always shows its cents. */
  fee: (cents: number) => string;
  /** An amount without its sign, to fill a field with. */
  typedMoney: (cents: number) => string;
  rate: (bp: number) => string;
  km: (kilometres: number) => string;
  /** Whole kilometres away, of which none reads "< 1 km". */
  distance: (kilometres: number) => string;
  rating: (stars: number) => string;
  phone: (international: string) => string;
}

export function numberFormats(language: Language): NumberFormats {
  function withDecimals(least: number, most: number): (value: number) => string {
    const format = new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    });
    // The narrow space that Intl groups French digits with all but vanishes in a heading.
    return (value) => format.format(value).replace(/\u202f/g, NBSP);
  }
  const number = withDecimals(0, 2);
  const twoDecimals = withDecimals(2, 2);
  const typedMoney = (cents: number): string =>
    (cents % 100 === 0 ? number : twoDecimals)(cents / 100);
  const fee = (cents: number): string => `${twoDecimals(cents / 100)}${NBSP}€`;

  return {
    number,
    fee,
    typedMoney,
    money: (cents) => `${typedMoney(cents)}${NBSP}€`,
    rate: (bp) => `${number(bp / 100)}${language === 'fr' ? NBSP : ''}%`,
    km: (kilometres) => `${number(kilometres)}${NBSP}km`,
    distance: (kilometres) => `${kilometres < 1 ? `<${NBSP}1` : number(kilometres)}${NBSP}km`,
    rating: withDecimals(1, 1),
    phone: (international) => {
      const national = /^\+(?:33|262|590|594|596)(\d{9})$/.exec(international)?.[1];
      return national ? `0${national}`.replace(/\d\d(?=\d)/g, `$&${NBSP}`) : international;
    },
  };
}
