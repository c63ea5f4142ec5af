export const lists = {
  comingUp: '即将到来',
  dueIn: {
    now: '就是现在',
    minutes: '{{minutes}} 分钟后',
    hours: '{{hours}} 小时后',
    hoursAndMinutes: '{{hours}} 小时 {{minutes}} 分后',
  },
  doNext: '下一个做',
  upNext: '下一个就是它。',
  position: '第 {{position}} 个，共 {{total}} 个',
};
