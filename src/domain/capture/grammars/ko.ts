import { casual } from 'chrono-node/ko';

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
  UNREADABLE,
  weekdaysIn,
  WEEKEND,
  WORKDAYS,
} from '@/domain/capture/grammar';

const DAY = '[일월화수목금토]';
const DAYS = `(?:${DAY}[,·/]? ?){0,6}?${DAY}(?:요일|욜)(?:(?:과|이랑|하고|,)? ?${DAY}(?:요일|욜)){0,6}`;
const NUMBERS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const COUNT = `(\\d{1,3}|${[...NUMBERS].reverse().join('|')})`;
const DAY_COUNTS: Record<string, number> = { 하루: 1, 이틀: 2, 사흘: 3, 나흘: 4, 일주일: 7, 열흘: 10, 보름: 15 };
const SOME_DAYS = `(?:(\\d{1,3}) ?(일|주일?)|(${Object.keys(DAY_COUNTS).join('|')}))`;
const WITHIN = '(?: ?(?:중|안)(?:으로|에)?(?![가-힣]))?';
const LATER = ' ?(?:후|뒤|있다가)';
/** 아침, 점심 and 저녁 are also the three meals. */
const NO_MEAL = '(?![밥값약잠]| ?(?:약속|식사|메뉴|먹|준비|예약|만들|도시락|차리|거리|모임|회식))';

const number = (word = '0'): number => NUMBERS.indexOf(word) + 1 || Number(word);
const weekdays = (text: string): Meaning => weekdaysIn(text.replace(/요일/g, ''), [...'일월화수목금토']);
const dayCount = ([count, unit, word]: string[]): number => DAY_COUNTS[word] ?? +count * (unit === '일' ? 1 : 7);

export const ko: Grammar = {
  stockParsers: () => casual.parsers,
  trusted: /\d\s*월\s*\d|^\d{4}-\d+-\d+$/,
  phrases: [
    [`오늘${WITHIN}`, inDays(0)],
    [`금일${WITHIN}|이따가?`, { ...inDays(0), weak: true }],
    [`(?:내일|낼)${WITHIN}`, inDays(1)],
    ['(?:내일|낼)? ?모레', inDays(2)],
    ['글피', inDays(3)],
    ['새벽', { period: 'dawn', weak: true }],
    [`오전|아침${NO_MEAL}`, { period: 'morning', weak: true }],
    [`(?:점심(?: ?때|시간)?|낮)${NO_MEAL}`, { period: 'noon', weak: true }],
    ['오후', { period: 'afternoon', weak: true }],
    [`저녁${NO_MEAL}`, { period: 'evening', weak: true }],
    ['밤(?![새샘]| (?:사기|삶|까|굽))', { period: 'night', weak: true }],
    [`(\\d{1,3}) ?분${LATER}`, ([count]) => inMinutes(+count)],
    [
      `${COUNT} ?시간(?: ?(반)| ?(\\d\\d?) ?분)?${LATER}`,
      ([hours, half, minutes]) => inMinutes(60 * number(hours) + (half ? 30 : number(minutes))),
    ],
    [SOME_DAYS + LATER, (parts) => inDays(dayCount(parts))],
    [`${COUNT} ?(?:달|개월)${LATER}`, ([count]) => inMonths(number(count))],

    [`(?<![가-힣\\d])(${DAYS})|(${DAY})(?:요일|욜)`, ([days, day]) => weekdays(days ?? day)],
    [
      `(이번|오는|다음|담) ?(${DAY})(?:요일|욜)`,
      ([which, day]) => ({ ...weekdays(day), ...(/[다담]/.test(which) && { week: 1 }) }),
    ],
    [`\\((${DAY})\\)`, ([day]) => ({ ...weekdays(day), weak: true })],
    ['이번 ?주', { week: 0, weak: true }],
    ['(다)?(?:다음|담) ?주(말)?', ([later, end]) => ({ week: later ? 2 : 1, ...(end && { weekend: true }) })],
    ['(이번 ?)?주말(?=(에|까지)?)', (marks) => ({ weekend: true, weak: !marks.some(Boolean) })],
    ['이번 ?달', { month: 0, weak: true }],
    ['(?:다음|담) ?달', { month: 1 }],
    ['(?:월말|말일)(?=(에|까지)?)', ([marked]) => ({ date: { day: 31 }, weak: !marked })],
    ['(\\d{1,2})일(?![치차째간분]| 동안)(?=(에|까지)?)', ([day, marked]) => ({ date: { day: +day }, weak: !marked })],
    ['(\\d{1,2})/(\\d{1,2})(?!/)', ([month, day]) => ({ date: { day: +day, month: +month } })],

    DIGITAL_CLOCK,
    [
      `${COUNT} ?시(?![간리즌험작장])(?: ?(반)(?![가-힣])| ?(반)(?=에|까지|부터|쯤)| ?(\\d\\d?) ?분)?`,
      ([hour, half, marked, minute]) => clockAt(number(hour), half || marked ? 30 : number(minute), hour),
    ],
    [
      '(정오|자정)(?=(에|까지|쯤)?)',
      ([word, marked]) => ({ ...clockAt(word === '정오' ? 12 : 24, 0, '0'), weak: !marked }),
    ],

    ['매일(?:매일)?|날마다', every('day')],
    ['아침마다', { ...every('day'), period: 'morning' }],
    ['저녁마다', { ...every('day'), period: 'evening' }],
    ['밤마다', { ...every('day'), period: 'night' }],
    [
      `(매|격)주(?: ?(${DAY}(?:[,·/]? ?${DAY}){0,6})(?![가-힣]))?`,
      ([which, days]) => ({ ...every('week', which === '매' ? 1 : 2), ...(days && weekdays(days)) }),
    ],
    [`(${DAYS})마다`, ([days]) => ({ ...every('week'), ...weekdays(days) })],
    ['매달|매월|달마다', every('month')],
    [
      `${SOME_DAYS}(?: ?마다|에 한 ?번)`,
      (parts) => (dayCount(parts) % 7 ? every('day', dayCount(parts)) : every('week', dayCount(parts) / 7)),
    ],
    ['격일로?', every('day', 2)],
    ['(매 ?)?평일(마다| 매일)?', (marks) => ({ ...every('week'), weekdays: WORKDAYS, weak: !marks.some(Boolean) })],
    ['주말마다|매 ?주말', { ...every('week'), weekdays: WEEKEND }],
    [
      '어제|그저께|(?:지난|저번) ?[주달]?|[매내작]년|(?:첫|둘|셋|넷)째 ?주?|\\d+ ?월 ?\\d+ ?일|\\d+ ?(?:개월|시간)마다',
      UNREADABLE,
    ],
  ],
  wordCharacter: '[0-9]',
  trail: /^(?:쯤|경|날)?(?:까지는?|부터|에는|에|엔|은|는)?/,
  gap: /^[\s,]*[~-]?\s*$/,
  veto: anyOf(
    /[^\s,:;(–—-]‹|›[^\s,.:;!?)–—]/,
    /(?:의|(?:^|\s)(?:검은|좋은|나은|위한|대한|돈|세금)) ‹(?<!(?:회|강|문|상|논|협|동|건)의 ‹)/,
    // A verb before a noun describes that noun, and so does its date: 내일 입을 옷.
    /(?<![에지시분])› (?:할|한(?= 일| 것)|쓴|쓸|산|살|갈|볼|본|입을|신을|읽을|받을|찾을|보낼|챙길|만날|제출할|[가-힣]+[는던]|먹을|먹은|배운|있을|있었던|가져갈|필요한|감사한|뭐|날씨|할일)(?:\s|$)/,
    /‹낼› (?:돈|서류|것|거)|‹\d\/\d›|‹(?:24\/7|24시|한시)›|비율 ‹/,
  ),
  morningWords: /기상|일어나|알람|아침|출근|조식/,
  eveningWords: /저녁|회식|술|퇴근|취침|자기$|영화/,
};
