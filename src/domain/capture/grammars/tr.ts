import { GB } from 'chrono-node/en';

import {
  anyOf,
  clockAt,
  DIGITAL_CLOCK,
  every,
  type Grammar,
  inDays,
  inMinutes,
  inMonths,
  type Meaning,
  type Period,
  type Phrase,
  UNREADABLE,
  weekdaysIn,
  WEEKEND,
  WORKDAYS,
} from '@/domain/capture/grammar';

const PLAIN: Record<string, string> = { ç: 'c', ğ: 'g', ı: 'i', ö: 'o', ş: 's', ü: 'u' };

/** People in a hurry type "carsamba". It does not go the other way: "şalı" is a shawl, and no Tuesday. */
const lenient = (pattern: string): string => pattern.replace(/[çğıöşü]/g, (letter) => `[${letter}${PLAIN[letter]}]`);
const loosely = ({ source }: RegExp): RegExp => new RegExp(lenient(source));
const placeIn = (words: string[], word: string): number =>
  words.findIndex((candidate) => new RegExp(`^(?:${lenient(candidate)})$`).test(word));

const DAY_NAMES = [
  'pazar(?!t)',
  'pazartesi|pzt|ptesi',
  'salı',
  'çarşamba|çrş',
  'perşembe|prş',
  'cuma(?!r)',
  'cumartesi|cmt|ctesi',
];
const DAY = `(?:${DAY_NAMES.join('|')})`;
const DAYS = `${DAY}(?:(?: ve | ?[,/-] ?| )${DAY}){0,6}`;
const MONTHS = 'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık'.split(' ');
const NUMBERS = ['bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz', 'on', 'on ?bir', 'on ?iki'];
const NUMBER = `\\d{1,3}|${[...NUMBERS].reverse().join('|')}`;
const PERIODS: Record<string, Period> = {
  'sabah(?:leyin|ı)?|öğleden önce': 'morning',
  'öğleden sonra': 'afternoon',
  'öğle(?:n|yin)?': 'noon',
  'akşam(?: ?üstü|leyin|a|ı)?': 'evening',
  'gece(?:si)?': 'night',
};
/** In "akşam yemeği" and its like, the part of the day is half of a noun. */
const PERIOD = `(${Object.keys(PERIODS).join('|')})(?! (?:yemeğ|namaz|krem|rutin|vardiya|lamba|haber|arası|sporu))`;
const AT = "['’]?[dt][ae]";

const number = (word: string): number => placeIn(NUMBERS, word) + 1 || Number(word);
const weekdays = (text: string): Meaning => weekdaysIn(text, DAY_NAMES.map(lenient));
const period = (word: string): Meaning => ({ period: Object.values(PERIODS)[placeIn(Object.keys(PERIODS), word)] });
const spoken = ([hour, half]: string[]): Meaning => clockAt(number(hour), half ? 30 : 0, hour);

const PHRASES: Phrase[] = [
  ['bu ?gün', inDays(0)],
  ['akşama', { ...inDays(0), period: 'evening' }],
  ['yarın|yrn', inDays(1)],
  ['haftaya bugün', inDays(7)],
  ['öbür ?gün|yarından sonra', inDays(2)],
  [`bu ${PERIOD}`, ([word]) => ({ ...inDays(0), ...period(word) })],
  [PERIOD, ([word]) => ({ ...period(word), weak: true })],
  [`(${NUMBER}) ?(?:dakika|dk|dak)(?: sonra|['’]?ya)`, ([count]) => inMinutes(number(count))],
  [`(${NUMBER})( buçuk)? saat(?: sonra|e)`, ([count, half]) => inMinutes(60 * number(count) + (half ? 30 : 0))],
  ['yarım saat(?: sonra|e)', inMinutes(30)],
  [`(${NUMBER}) (gün|hafta) sonra`, ([count, unit]) => inDays(number(count) * (unit === 'hafta' ? 7 : 1))],
  [`(${NUMBER}) ay sonra`, ([count]) => inMonths(number(count))],

  [
    `(bu |önümüzdeki )?(${DAYS})( günü)?`,
    ([lead, days, named]) => ({ ...weekdays(days), weak: days === 'pazar' && !lead && !named }),
  ],
  [`gelecek (${DAY})(?: günü)?`, ([day]) => ({ ...weekdays(day), week: 1 })],
  ['haftaya|(?:gelecek|önümüzdeki) hafta', { week: 1 }],
  ['(?:bu )?hafta ?sonu', { weekend: true }],
  ['(?:gelecek|önümüzdeki) ay', { month: 1 }],
  ['ay sonu(?:nda)?', { month: 0, date: { day: 31 } }],
  [
    "(her |gelecek |önümüzdeki )?ayın (\\d{1,2})['’]?s?(?:ı|ü)(?:nd[ae])?",
    ([which, day]) => ({ date: { day: +day }, ...(which && (which === 'her ' ? every('month') : { month: 1 })) }),
  ],
  [
    `(\\d{1,2}) ?(${MONTHS.join('|')})(?: (20\\d\\d))?`,
    ([day, month, year]) => ({ date: { day: +day, month: placeIn(MONTHS, month) + 1, year: +year || undefined } }),
  ],

  DIGITAL_CLOCK,
  ['(\\d{1,2})\\.(00|15|30|45)(?!\\.\\d)', ([hour, minute]) => clockAt(+hour, +minute, hour, true)],
  [`(?:saat |(?=[\\d.:]+${AT}))(\\d{1,2})[.:](\\d\\d)`, ([hour, minute]) => clockAt(+hour, +minute, hour, true)],
  [`saat (${NUMBER})( buçuk)?(?![.:]\\d)`, spoken],
  [`(${NUMBER})( buçuk)?(?:${AT}| gibi)`, (parts) => ({ ...spoken(parts), weak: !parts[1] && !/\d/.test(parts[0]) })],
  [
    `(?<=sabah |akşam |gece )([5-9]|1[01]|\\d\\d?$)(?![.:]\\d| (?:buçuk|dk|dakika|saat|sayfa|tane|adet|bardak|kere|kez|km|kelime|şınav|mekik|soru))`,
    (parts) => ({ ...spoken(parts), weak: true }),
  ],
  ['gece yarısı(?:nda)?', clockAt(24, 0)],

  ['her ?gün', every('day')],
  [`her ?${PERIOD}`, ([word]) => ({ ...every('day'), ...period(word) })],
  ['(sabah|akşam|gece)(?:ları|leri)', ([word]) => ({ ...every('day'), ...period(word), weak: true })],
  ['her hafta|haftada bir(?: kez| kere)?', every('week')],
  ['her ay|ayda bir(?: kez| kere)?', every('month')],
  ['gün ?aşırı', every('day', 2)],
  [`her (${NUMBER}) gün(?:de)?`, ([count]) => every('day', number(count))],
  [
    `(?:her )?(${NUMBER}) (günde|haftada|ayda) bir`,
    ([count, unit]) => every(unit === 'ayda' ? 'month' : unit === 'haftada' ? 'week' : 'day', number(count)),
  ],
  [
    `her (${DAYS})(?: günü)?|(${DAYS})(?: günleri|(?<!pazar)ları|leri)`,
    ([days, plural]) => ({ ...every('week'), ...weekdays(days ?? plural) }),
  ],
  [
    `(her )?hafta ?içi(?: (her ?gün)| her ${PERIOD})?`,
    (parts) => ({
      ...every('week'),
      weekdays: WORKDAYS,
      ...(parts[2] && period(parts[2])),
      weak: !parts.some(Boolean),
    }),
  ],
  ['her hafta ?sonu', { ...every('week'), weekdays: WEEKEND }],
  [`dün|geçen (?:${DAY}|hafta|ay)|her (?:yıl|sene|saat)|seneye`, UNREADABLE],
];

const ENDING = lenient(`${AT}n itibaren|${AT}|['’]?[ny]?[ae] kadar| günü| gibi| civarı`);
/** A word with a possessive ending, as far as its spelling tells. Trades (dişçi) and a few verbs end alike. */
const POSSESSED = '(?!(?:oku|uyu|yürü|taşı|koşu|ütü|terapi|parti|gezi|vergi)(?: |$))\\S*[^ c\\u00e7](?:ı|ü)';
const LETTER = '[a-z0-9À-ɏ]';

export const tr: Grammar = {
  // chrono has no Turkish, but Turkish writes dates in figures as British English does.
  stockParsers: () => GB.parsers,
  trusted: /^\d+[/.-]\d+[/.-]\d+$|^\d+\/\d+$/,
  phrases: PHRASES.map(([pattern, meaning]) => [`(?:${lenient(pattern)})(?:${ENDING})?`, meaning]),
  wordCharacter: LETTER,
  trail: new RegExp(`^(?:${ENDING})(?!${LETTER})`),
  gap: /^[\s,]*-?\s*$/,
  veto: loosely(
    anyOf(
      /[^\s,:;(–—-]‹|\S-‹|›(?:[^\s,.:;!?)–—]|[.:]\S)/,
      /(?:^|\s)(?:ve|veya|ile|kara|efsane|mübarek|hayırlı|ilk|son|bir|her|o|sayfa|bölüm|kat|no|kanal|windows|iphone) ‹/,
      /› (?:için|ile|ve|veya|değil|m(?:ı|ü)|tl|lira|bayramı|tören\S*|gösteri\S*|kutlama\S*|ne|neler|olan|arası)(?:\s|$)/,
      /› (?!(?:yiyecek|içecek|giyecek|açacak) )\S+(?:[ae]c[ae](?:k|ğ)|(?:d|t)(?:ı|ü)(?:kl|ğ))\S* /,
      // In "cuma namazı" and "pazar kahvaltısı için" the day is the first half of a compound noun.
      new RegExp(
        `^‹(?:${DAY}|hafta ?sonu|ay sonu|gece yarısı|\\d+ [^ '’]+)› ${POSSESSED}(?:(?: ${POSSESSED})*$| için)`,
      ),
      /^‹(?:pazar|cuma|hafta ?sonu|ay sonu)› (?:namaz|plan|rapor|alışveriş)|‹\d ocak› göz/,
      /‹(?:(?:\d|1[0-2])\/(?:\d|1[0-2])|7\/24)›|[dt][ae]› (?:\d|bir\b)/,
    ),
  ),
  morningWords: loosely(/uyan|\bkalk\b|alarm|kahvaltı|sahur/),
  eveningWords: loosely(/akşam yemeğ|sinema|konser|parti\b|tiyatro|iftar|\b(?:uyu|yat)$/),
};
