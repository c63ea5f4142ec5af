import { casual } from 'chrono-node/zh/hans';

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

const WEEK = '(?:周|星期|礼拜)';
/** "每周三次" is three times a week, and no Wednesday. */
const DAY = '[一二三四五六日天](?![次遍篇本点气记历程]|小时|个)';
const DAYS = `(${DAY}(?:(?:[、,和]${WEEK}?|${WEEK})${DAY}|(?![一天日])${DAY}){0,6}|[1-7](?![\\d次遍点:]))`;
const COUNT = `(${HAN_NUMBER})`;
const LATER = '[之以]?后';

/** Chinese has no mark between a date and a name that starts like one, so after a bare date a task must follow. */
const STARTS_A_TASK = `[去来回到在给跟和与向帮把带陪让叫要得记别再先买卖交还付缴取拿送寄发收接打看读写做办开关找问查订约报签见\
洗晒晾扫拖擦倒扔换修装搬整理清收喂遛浇吃喝煮烧炒睡起走跑游练学背复预考上下出进参面联提申准检体健拉量测用续充转退改剪\
加抄吸熨逛玩听试领填完处确安更备聚请冥散锻运瑜早晚午大]|一起|牙医|医院|银行|会议|家长会|快递|生日|房租|合唱`;

const weekdays = (text: string): Meaning =>
  weekdaysIn(text, ['[日天7]', '[一1]', '[二2]', '[三3]', '[四4]', '[五5]', '[六6]']);
const ahead = (which: string): number => (which.startsWith('下') ? which.length : 0);

export const zh: Grammar = {
  stockParsers: () => casual.parsers,
  trusted: /月.+[日号]$|月\d+$|^\d{4}-\d+-\d+$/,
  phrases: [
    ['今天|今儿', inDays(0)],
    ['明天|明儿', inDays(1)],
    ['([今明])日', ([which]) => ({ ...inDays(which === '今' ? 0 : 1), weak: true })],
    ['(大)?后天', ([later]) => inDays(later ? 3 : 2)],
    [
      '([今明])([早晚夜])',
      ([which, part]) => ({ ...inDays(which === '今' ? 0 : 1), period: part === '早' ? 'morning' : 'night' }),
    ],
    ['凌晨|清晨', { period: 'dawn', weak: true }],
    ['早上|早晨|上午|(?<![周期拜])一早|早(?=[\\d六七八九十])', { period: 'morning', weak: true }],
    ['中午(?!饭)', { period: 'noon', weak: true }],
    ['下午(?!茶)', { period: 'afternoon', weak: true }],
    ['傍晚', { period: 'evening', weak: true }],
    ['晚上|夜里|半夜|晚(?=[\\d六七八九十])', { period: 'night', weak: true }],
    [`${COUNT} ?分钟${LATER}|过${COUNT}分钟`, ([count, other]) => inMinutes(hanNumber(count ?? other))],
    [
      `(?:${COUNT} ?个?(半)?|半个?)(?:小时|钟头)${LATER}`,
      ([hours, half]) => inMinutes(60 * hanNumber(hours) + (half || !hours ? 30 : 0)),
    ],
    [`${COUNT} ?(天|个?${WEEK})${LATER}`, ([count, unit]) => inDays(hanNumber(count) * (unit === '天' ? 1 : 7))],
    [`${COUNT} ?个月${LATER}`, ([count]) => inMonths(hanNumber(count))],

    [
      `(?:(下下?|这|本)个?)?${WEEK}${DAYS}`,
      ([which, days]) => ({ ...weekdays(days), ...(which && { week: ahead(which) }) }),
    ],
    [`(下下?)个?${WEEK}`, ([which]) => ({ week: ahead(which) })],
    ['(?:(下|这|本)个?)?周末', ([which]) => ({ weekend: true, ...(which === '下' && { week: 1 }) })],
    ['(下|这|本)个?月', ([which]) => ({ month: ahead(which), weak: which !== '下' })],
    ['(?:(下|这|本)个?)?月[底末]', ([which = '']) => ({ month: ahead(which), date: { day: 31 } })],
    [`${COUNT}([号日])`, ([day, sign]) => ({ date: { day: hanNumber(day) }, weak: sign === '日' })],
    ['(\\d{1,2})/(\\d{1,2})(?!/)', ([month, day]) => ({ date: { day: +day, month: +month } })],

    DIGITAL_CLOCK,
    [
      `${COUNT} ?点(?![点儿都也])(?:(半)|([一三])刻|钟|整|(\\d\\d|[二三四五]?十五?|零五)分?(?![钟个人号楼份块元分])|${COUNT}分(?!钟))?`,
      ([hour, half, quarters, round, minute]) => ({
        ...clockAt(hanNumber(hour), half ? 30 : quarters ? 15 * hanNumber(quarters) : hanNumber(round ?? minute), hour),
        weak: hour === '一' && !half,
      }),
    ],

    ['每天', every('day')],
    ['每日', { ...every('day'), weak: true }],
    ['每([早晚])', ([part]) => ({ ...every('day'), period: part === '早' ? 'morning' : 'night' })],
    [
      `每(?:隔?${COUNT})?个?${WEEK}(?:${WEEK}?${DAYS})?`,
      ([count = '1', days]) => ({ ...every('week', hanNumber(count)), ...(days && weekdays(days)) }),
    ],
    ['每个?周末', { ...every('week'), weekdays: WEEKEND }],
    ['每个?月(月?[底末])?', ([end]) => ({ ...every('month'), ...(end && { date: { day: 31 } }) })],
    ['每?隔一([天周])', ([unit]) => every(unit === '天' ? 'day' : 'week', 2)],
    [`每隔?${COUNT}天`, ([count]) => every('day', hanNumber(count))],
    [
      `(每个?)?(?:工作日|${WEEK}一[到至]${WEEK}?五)`,
      ([each]) => ({ ...every('week'), weekdays: WORKDAYS, weak: !each }),
    ],
    [
      `[昨前]天|昨晚|(?<![早晚])上个?(?:${WEEK}${DAYS}?|月)|[每明去]年|每${COUNT}个?(?:月|小时)|\\d+月\\d+[日号]`,
      UNREADABLE,
    ],
  ],
  wordCharacter: '[0-9]',
  lead: /^[在于]‹/,
  trail: /^(?:[之以]前|前(?![往台端])|左右|开始(?=每)|起(?=每))?/,
  gap: /^[\s,]*[的到至~-]?\s*$/,
  veto: anyOf(
    new RegExp(`^‹(?:[今明后]天|每[天周月]|周末|${WEEK}.|[^月]+号)›(?![\\s,:、\\da-z]|${STARTS_A_TASK})`),
    /›.*(?:什么|怎么|吗$)/,
    /›(?:[的是性]|之间|和[明后]|要[穿用带交]的|天气|计划|总结|安排$|[一两三四五\d][次遍])/,
    /(?:[的第为到于比在一两半每a-z./:]|黑色|疯狂|准备|规划|迎接)‹/,
    /号›(?:线|电池|楼|门|房|床|桌|口|馆|厅|位|窗|车|柜|台|店|球|字|钉|针|袋|文件|会议室|航站|出口|选手|公路|螺丝)/,
    /点›(?:建议|要求|意见|原因|理由|想法|感想|体会|问题|内容|水|式)|[^\s,]‹[^号点月日天周期拜午晚早上]+[号点]›/,
    /‹\d\/\d›|比例 ?‹/,
  ),
  morningWords: /起床|早饭|早餐|闹钟|晨|早会|上班/,
  eveningWords: /晚饭|晚餐|聚餐|睡觉|电影|夜宵|洗澡/,
};
