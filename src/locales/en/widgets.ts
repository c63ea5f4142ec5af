export const widgets = {
  bloom: 'Today’s bloom',
  bloomLabel: 'Today’s bloom: {{done, number}} of {{target, number}}',
  next: 'Next up',
  more: '+{{count, number}} more',
  add: 'Add a task',
  finish: 'Finish {{title}}',
  finished: 'Finished: {{title}}',
  empty: 'Nothing planned — add one tiny thing?',
  allDone: 'That’s everything for now. Rest a little.',
  focus: {
    title: 'Focus time',
    running: '{{name}} is keeping you company',
    paused: 'Paused with {{time}} left. Take your time.',
    endTitle: 'Focus time is done',
    endBody: 'That was time well spent. Stretch a little?',
  },
} as const;
