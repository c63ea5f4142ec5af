import { casual } from 'chrono-node/ja';

import {
  anyOf,
  clockAt,
  DIGITAL_CLOCK,
  every,
  type Grammar,
  HAN_NUMBER,
  hanNumber,
  inDays,
  inMinutes,
  inMonths,
  type Meaning,
  UNREADABLE,
  weekdaysIn,
  WEEKEND,
  WORKDAYS,
} from '@/domain/capture/grammar';

const DAY = '[日月火水木金土]';
const DAYS = `${DAY}曜日?(?:[と・、,]?${DAY}曜日?){0,6}`;
const COUNT = `(${HAN_NUMBER})`;
const MONTHS = '[かヶヵカケ]月';

const weekdays = (text: string): Meaning => weekdaysIn(text.replace(/曜日?/g, ''), [...'日月火水木金土']);

export const ja: Grammar = {
  stockParsers: () => casual.parsers,
  trusted: /\d月\s*\d|\d\/\d|^\d{4}-\d+-\d+$/,
  phrases: [
    ['(?:今日|本日|きょう(?![だとりみか]))(?:中(?=に|\\s|$)|じゅう)?', inDays(0)],
    ['(?:明日|あした|あす(?=\\s|\\d|$))(?:中(?=に|\\s|$))?', inDays(1)],
    ['明後日|あさって', inDays(2)],
    ['明々後日|しあさって', inDays(3)],
    ['今朝', { ...inDays(0), period: 'morning', weak: true }],
    ['今夜|今晩|こんや', { ...inDays(0), period: 'night' }],
    ['明朝(?!体)', { ...inDays(1), period: 'morning' }],
    ['明晩', { ...inDays(1), period: 'night' }],
    ['早朝', { period: 'dawn', weak: true }],
    ['午前中?|朝(?:(?:イチ|一番?)で?)?(?![食ご御飯礼会刊顔練活日市]|ドラ)', { period: 'morning', weak: true }],
    ['お?昼(?![食ご御飯寝休])', { period: 'noon', weak: true }],
    ['午後', { period: 'afternoon', weak: true }],
    ['夕方', { period: 'evening', weak: true }],
    ['(?:深夜|夜中?|晩)(?![食ご御飯勤景行間空更泣桜酌])', { period: 'night', weak: true }],
    [`${COUNT}分後|あと${COUNT}分で`, ([count, other]) => inMinutes(hanNumber(count ?? other))],
    [
      `${COUNT}時間(?:(半)|${COUNT}分)?後`,
      ([hours, half, minutes]) => inMinutes(60 * hanNumber(hours) + (half ? 30 : hanNumber(minutes))),
    ],
    [`${COUNT}(日|週間)後`, ([count, unit]) => inDays(hanNumber(count) * (unit === '日' ? 1 : 7))],
    [`${COUNT}${MONTHS}後`, ([count]) => inMonths(hanNumber(count))],

    [`(?:今度の|次の)?(${DAYS})|\\((${DAY})\\)`, ([days, short]) => ({ ...weekdays(days ?? short), weak: !days })],
    ['今週', { week: 0, weak: true }],
    ['(再)?来週(末)?', ([later, end]) => ({ week: later ? 2 : 1, ...(end && { weekend: true }) })],
    ['今?週末', { weekend: true }],
    ['今月', { month: 0, weak: true }],
    ['来月(末)?', ([end]) => ({ month: 1, ...(end && { date: { day: 31 } }) })],
    ['今?月末', { month: 0, date: { day: 31 } }],
    ['(\\d{1,2})日(?![間分目前中])(?=(に|まで|\\s|$)?)', ([day, marked]) => ({ date: { day: +day }, weak: !marked })],

    DIGITAL_CLOCK,
    [
      `${COUNT}時(?![間限的代期点]|停止|保[育存]|預|帰|金|払)(?:(半)|${COUNT}分)?`,
      ([hour, half, minute]) => ({
        ...clockAt(hanNumber(hour), half ? 30 : hanNumber(minute), hour),
        weak: hour === '一' && !half && !minute,
      }),
    ],
    ['正午', clockAt(12, 0, '0')],

    ['毎日|まいにち', every('day')],
    ['毎朝', { ...every('day'), period: 'morning' }],
    ['毎[晩夜]', { ...every('day'), period: 'night' }],
    ['(毎|隔)週', ([which]) => every('week', which === '毎' ? 1 : 2)],
    [`毎週 ?(${DAY}(?:[・、,]?${DAY}){1,6})(?:曜日?)?`, ([days]) => ({ ...every('week'), ...weekdays(days) })],
    ['毎週末', { ...every('week'), weekdays: WEEKEND }],
    ['毎月(末)?', ([end]) => ({ ...every('month'), ...(end && { date: { day: 31 } }) })],
    ['隔日|[1一]日おき', every('day', 2)],
    [`${COUNT}(日|週間?)(?:ごと|毎)`, ([count, unit]) => every(unit === '日' ? 'day' : 'week', hanNumber(count))],
    [
      '(毎)?平日(?:[はの ]?毎([日朝晩]))?',
      ([each, part]) => ({
        ...every('week'),
        weekdays: WORKDAYS,
        ...(part && part !== '日' && { period: part === '朝' ? 'morning' : 'night' }),
        weak: !each && !part,
      }),
    ],
    [`一?昨[日夜晩]|先[週月]|[毎来去]年|第[\\d一二三四]${DAY}曜日?|\\d+月\\d+日`, UNREADABLE],
    [`${COUNT}(?:${MONTHS}|時間|日|週間)(?:ごと|おき)`, UNREADABLE],
  ],
  wordCharacter: '[0-9]',
  lead: /[はを]‹/,
  trail:
    /^(?:ごろ|頃)?(?:までに|まで|から(?!あげ|し)|には|に(?!んじん|んにく|ゃ)|は(?!がき|さみ|ちみつ|んこ|いしゃ)|[~〜](?!\s*$))?/,
  gap: /^[\s、,]*[の~〜-]?\s*$/,
  veto: anyOf(
    /›(?:[のがをともへや](?![みうるらりや])|で[はもの]|って|さん|どう|[子香](?!供|ど|典|水)|葉(?!書)|用(?![事意紙])|分(?![別析])|号|版|以[降外内]|限定|締め|処理|セール|ロードショー|大工|劇場|新聞|かあさん)/,
    /(?:[のとやな第週月年a-z./:]|から|まで)‹|›[a-z/]/,
    /‹[1-3]日に?› ?\d|‹[1-3]日›|‹(?:1\/[2-48]|2\/3|3\/4)›|.‹\d\/\d›|‹\d+\/\d+›[個本錠杯枚量カ]|[じ比率] ?‹\d+[/:]/,
    // A verb before a noun describes that noun, and so does its date: 明日使う資料.
    /›(?:(?![早遅軽])[一-龯]{1,2}(?:する|ていく|っていく|べる|[うくぐすつぶむる])|やる|する|やった|した|できた)(?:[一-龯ァ-ヶ]|こと|もの)/,
    // With no space or particle after it, a day may be the first half of a compound noun: 土曜出勤の申請.
    /‹(?:.曜|週末|月末|本日)›[一-龯]{1,3}の/,
  ),
  morningWords: /起き|起床|朝ごはん|朝食|朝礼|朝会|アラーム|ゴミ出し/,
  eveningWords: /夕食|夕飯|晩ごはん|晩ご飯|飲み会|ディナー|寝る|就寝|風呂/,
};
