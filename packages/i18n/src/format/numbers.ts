import type { Language } from '@vigie/domain';
import { LOCALES, NBSP } from './locales';

export interface NumberFormats {
  number: (value: number) => string;
  /** "9 200 €", with cents only if there are some. */
  money: (cents: number) => string;
  /** "80,00 €": what is charged always shows its cents. */
  fee: (cents: number) => string;
  rate: (bp: number) => string;
  km: (kilometres: number) => string;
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
  const fee = (cents: number): string => `${twoDecimals(cents / 100)}${NBSP}€`;

  return {
    number,
    fee,
    money: (cents) => (cents % 100 === 0 ? `${number(cents / 100)}${NBSP}€` : fee(cents)),
    rate: (bp) => `${number(bp / 100)}${language === 'fr' ? NBSP : ''}%`,
    km: (kilometres) => `${number(kilometres)}${NBSP}km`,
    rating: withDecimals(1, 1),
    phone: (international) => {
      const national = /^\+(?:33|262|590|594|596)(\d{9})$/.exec(international)?.[1];
      return national ? `0${national}`.replace(/\d\d(?=\d)/g, `$&${NBSP}`) : international;
    },
  };
}
