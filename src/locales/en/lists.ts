export const lists = {
  comingUp: 'Coming up',
  dueIn: {
    now: 'about now',
    minutes: 'in {{minutes}} min',
    hours: 'in {{hours}} h',
    hoursAndMinutes: 'in {{hours}} h {{minutes}} min',
  },
  doNext: 'Do next',
  upNext: 'It’s up next.',
  position: 'Place {{position}} of {{total}}',
} as const;
