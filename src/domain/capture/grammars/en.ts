import { casual, GB } from 'chrono-node/en';

import { anyOf, clockAt, every, inDays, UNREADABLE, weekdaysIn, WEEKEND, WORKDAYS } from '@/domain/capture/grammar';
import type { Grammar, Period } from '@/domain/capture/grammar';

const DAY = '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
const DAYS = `${DAY}s?(?:(?:,? and | ?[,&/+] ?| )${DAY}s?){0,6}`;
const MONTH =
  '(?:(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?|oct(?:ober)?|(?:sept|nov|dec)(?:ember)?)';
const PERIOD = '(?:morning|afternoon|evening|night)';
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER = `\\d{1,3}|${NUMBERS.join('|')}`;
const ORDINAL = '(\\d{1,2})(?:st|nd|rd|th)';

/** After a bare weekday at the start, these show that it is a date: "Friday call Mum", but "Sunday roast". */
const STARTS_A_TASK = `call ring phone text email message ask tell reply send post mail pay buy get order book pick drop
  take bring return collect fetch put go meet see visit clean tidy wash water feed walk cook make do fix check finish start
  submit write read renew cancel pack print sort change charge move remind mow vacuum hoover study apply file sign prepare
  dentist doctor dr gp vet therapy gym yoga haircut groceries laundry bins physio interview appointment
  lunch.with dinner.with coffee.with drinks.with meeting.with`;

/** A date after one of these is what the task is about: "pack for tomorrow". */
const BEFORE_A_SUBJECT = `for about of from since to till til until after than and or nor not no but like re vs between
  the my our your their its last past each every other some any is are was were be once twice times usa`;

/** With one of these a weekday is a name: "Black Friday". */
const BEFORE_A_NAME = `a first second third fourth hate love enjoy survive black cyber good easter palm ash shrove maundy
  taco super casual freaky ruby fat meatless manic blue giving mothering newly get guardian`;

const BEFORE_A_NUMBER = 'chapter page part episode step verse size score ratio level version day week in under';

const listed = (words: string): string => `(?:${words.split(/\s+/).join('|')})`;
const number = (word: string): number => (word === 'other' ? 2 : NUMBERS.indexOf(word) + 1 || Number(word));
const weekdays = (text: string) => weekdaysIn(text, ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat']);

export const en: Grammar = {
  stockParsers: (dayFirst) => (dayFirst ? GB : casual).parsers,
  trusted: anyOf(
    /^(?:today|tomorrow|tmrw?)$/,
    /^in (?:\d|an? (?!minute|day|few)|half|[otfsen])(?!.*(?:\d ?[sy]|sec|second|year|yr|quarter)s?$)/,
    /(?:min|minute|hour|hr|day|week|month)s? from now$/,
    /^(?:at |from )?\d.*(?:[ap]\.?m\b|:\d\d)|^\d+[/.-]\d+[/.-]\d+$|^\d+\/\d+$/,
    new RegExp(`(?:\\d|(?:st|nd|rd|th) of).*${MONTH}|^${MONTH}\\W*(?:\\d|.*(?:st|nd|rd|th)$)`),
  ),
  phrases: [
    ['tmw|tmrow|tomo|tomoz|tomm?or+ow?', inDays(1)],
    ['tdy|2day|later today|by eod', inDays(0)],
    ['(?:the )?day after (?:tomorrow|tmrw?)', inDays(2)],
    ['in a fortnight', inDays(14)],
    ['a week (?:from )?(today|tomorrow)', ([from]) => inDays(from === 'today' ? 7 : 8)],
    ['toni(?:ght|te)', { ...inDays(0), period: 'night' }],
    [`this (${PERIOD})`, ([period]) => ({ ...inDays(0), period: period as Period })],
    [`(?:in the )?(${PERIOD})s?`, ([period]) => ({ period: period as Period, weak: true })],
    ['am|first thing', { period: 'morning', weak: true }],
    ['pm|arvo', { period: 'afternoon', weak: true }],
    ['lunch ?time|at lunch', { period: 'noon', weak: true }],

    [`(?:this (?:coming )?|coming |(?<=\\b(?:on|by|due) ))(${DAY})`, ([day]) => weekdays(day)],
    [`next (${DAY})`, ([day]) => ({ ...weekdays(day), week: 1 })],
    [
      `(${DAYS})`,
      ([days]) => ({ ...weekdays(days), ...(days.includes('days') && every('week')), weak: days === 'sun' }),
    ],
    ['(?:this|(?:at|on|over|by) the) (?:weekend|wknd)', { weekend: true }],
    ['next (?:weekend|wknd)', { weekend: true, week: 1 }],
    ['next (?:week|wk)', { week: 1 }],
    ['(?:of )?next month', { month: 1 }],
    ['(?:the )?end of (?:the |this )?month', { month: 0, date: { day: 31 } }],
    [`((?:on|by|due) )?(?:the )?${ORDINAL}`, ([lead, day]) => ({ date: { day: +day }, weak: !lead })],
    ['(?:on|by) the first(?=$| of (?:next|every|each))', { date: { day: 1 } }],
    [`the(?= \\d\\w* (?:of )?${MONTH})`, { weak: true }],

    [`(?:at |@ ?)(${NUMBER})(?: ?o['’]?clock|ish)?(?![.:,]\\d|%)`, ([hour]) => clockAt(number(hour), 0, hour)],
    [`(${NUMBER})(?: ?o['’]?clock|(?= in the ${PERIOD}| at night))`, ([hour]) => clockAt(number(hour), 0)],
    ['(?:at |@ ?)(\\d{1,2})\\.?([0-5][05])', ([hour, minute]) => clockAt(+hour, +minute, hour)],
    [
      '([1-9]|1[0-2])([0-5]\\d) ?([ap])m',
      ([hour, minute, half]) => clockAt((+hour % 12) + (half === 'p' ? 12 : 0), +minute, '0'),
    ],
    [`(half|quarter) past (${NUMBER})`, ([part, hour]) => clockAt(number(hour), part === 'half' ? 30 : 15)],
    [`quarter to (${NUMBER})`, ([hour]) => clockAt(number(hour) - 1 || 12, 45)],
    ['([1-9]|1[01])(?:\\.([0-5][05]))?$', ([hour, minute = 0]) => ({ ...clockAt(+hour, +minute), weak: true })],
    ['(?:12 ?)?(?:noon|midday)', clockAt(12, 0, '0')],
    ['midnight', clockAt(24, 0)],

    ['(?:every ?|each )day|daily', every('day')],
    ['nightly', { ...every('day'), period: 'night' }],
    [`(?:every|each) (${PERIOD})`, ([period]) => ({ ...every('day'), period: period as Period })],
    ['(?:every|each) week|weekly', every('week')],
    ['(?:of )?(?:every|each) month|monthly', every('month')],
    ['every fortnight|fortnightly', every('week', 2)],
    [`every (other|${NUMBER}) (day|week|month)s?`, ([count, unit]) => every(unit as 'day', number(count))],
    [`(?:every|each) (other )?(${DAYS})`, ([other, days]) => ({ ...every('week', other ? 2 : 1), ...weekdays(days) })],
    [
      '(?:every|each) (?:week|work) ?day|weekdays|(?:every )?mon(?:day)?(?: ?- ?| to )fri(?:day)?',
      { ...every('week'), weekdays: WORKDAYS },
    ],
    ['(?:every|each) weekend', { ...every('week'), weekdays: WEEKEND }],
    [`every ${ORDINAL}`, ([day]) => ({ ...every('month'), date: { day: +day } })],

    [`yesterday|last (?:${DAY}|night|week|month)|yearly|annually|every (?:\\w+ )?(?:year|hour|minute)s?`, UNREADABLE],
    [`every (?:\\d\\w\\w|first|second|third|fourth|last) (?:${DAY}|day|week)|utc|gmt|[ecmp][sd]t|cet`, UNREADABLE],
    [`${MONTH} \\d\\d?(?![:.]\\d| ?[ap]m)|\\d\\d? ${MONTH}|\\d+/\\d+`, UNREADABLE],
  ],
  wordCharacter: '[a-z0-9À-ɏ]',
  // The "on" of "put the wash on at 6" and the "by" of "stop by tomorrow" belong to their verbs.
  lead: anyOf(
    /(?:\b(?:due )?(?:due|at|before|(?:at )?around|starting(?: on| from)?) |@ ?)‹/,
    /\b(?:due )?on ‹(?!to|tm|at |@|this|next|every|each|in |daily|[\d.]+ ?[ap]m|\d+:)/,
    /\b(?:due |(?<!(?:stop|drop|swing|come|pop) ))by ‹/,
  ),
  trail: /^(?:['’]? time| sharp| eod)\b/,
  gap: /^\.?[\s,]*(?:-|from)?\s*$/,
  veto: anyOf(
    new RegExp(`(?:^|\\s)${listed(BEFORE_A_SUBJECT)} ‹`),
    new RegExp(`(?:^|\\s)${listed(BEFORE_A_NAME)} ‹(?:${DAY}|weekly|monthly|midnight)`),
    new RegExp(`(?:^|\\s)${listed(BEFORE_A_NUMBER)} ‹\\d+(?:[/:]\\d+›| [^ap])`),
    /^(?:plan|prep|cancel|skip|enjoy|survive|review|watch) ‹(?!on |by |at |in |every )|\b(?:psychology|india) ‹today|^practice ‹sat›/,
    /‹(?:in the )?(?:morning|midday|afternoon|evening|midnight) sun›/,
    // English says "Friday night", so in "movie night Friday" the night is the title's.
    new RegExp(` ‹${PERIOD}s? `),
    /[^\s,:;(–—-]‹|\S-‹|\d:‹|›(?:[^\s,.:;!?)–—]|[.:]\S)|['’]s ‹/,
    /› (?:is|was|are|will|and|or|to|of|for|in|with|from|that|never|morning|night|show|news|times|mail|club|special)\b/,
    new RegExp(`^‹(?:${DAY}s?(?: ${PERIOD})?|(?:on|by) the \\w+)› (?![–—-]|${listed(STARTS_A_TASK)}\\b)`),
    /^‹(?:\w+ly|everyday|weekdays|noon|midday|midnight|4th of july)› (?![–—-])/,
    /‹(?:by |at )?(?:(?:\d|1[0-2])\/(?:\d|1[0-2])|24\/7|\d+\/(?:16|32))›/,
    /‹\d+:\d[^05]›|\b(?:(?:mix|dilute|scale)\b.*|read \w+|psalms?|romans|genesis) ‹\d+:\d+›/,
    /‹(?:at|@) ?(?:1[3-9]|2\d|\d?[1-9]00)›|^‹at \w+› (?:\w+ )?(?:st|street|road|rd|ave|weeks|months|years)\b/,
    /\b(?:look |aim |(?:sell|priced?|retire|thermostat|volume|dial)\b.*)‹(?:at|@) ?[\d.]+›/,
    /\b(?:learn|master|lose|fit|world|abs|mile|marathon|\d+ ?(?:km?|miles|books|laps))\b.*‹in /,
  ),
  morningWords: /\b(?:wake|get up|alarm|breakfast|sunrise|morning|standup|school run)\b/,
  eveningWords: /\b(?:dinner|supper|drinks|pub|party|movie|film|cinema|concert|gig|bed|bedtime|sleep|night|evening)\b/,
};
