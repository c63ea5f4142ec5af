export const lists = {
  comingUp: '곧 할 일',
  dueIn: {
    now: '지금쯤',
    minutes: '{{minutes}}분 후',
    hours: '{{hours}}시간 후',
    hoursAndMinutes: '{{hours}}시간 {{minutes}}분 후',
  },
  doNext: '다음에 하기',
  upNext: '다음 차례예요.',
  position: '{{total}}개 중 {{position}}번째',
};
