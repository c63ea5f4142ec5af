export const lists = {
  comingUp: 'Yaklaşanlar',
  dueIn: {
    now: 'şu sıralar',
    minutes: '{{minutes}} dk sonra',
    hours: '{{hours}} sa sonra',
    hoursAndMinutes: '{{hours}} sa {{minutes}} dk sonra',
  },
  doNext: 'Sıradaki yap',
  upNext: 'Sırada bu var.',
  position: 'Sıra: {{position}}/{{total}}',
};
