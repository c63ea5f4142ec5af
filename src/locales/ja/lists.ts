export const lists = {
  comingUp: 'もうすぐ',
  dueIn: {
    now: 'そろそろ',
    minutes: 'あと{{minutes}}分',
    hours: 'あと{{hours}}時間',
    hoursAndMinutes: 'あと{{hours}}時間{{minutes}}分',
  },
  doNext: '次にやる',
  upNext: '次はこれにしました。',
  position: '{{total}}件中{{position}}番目',
};
