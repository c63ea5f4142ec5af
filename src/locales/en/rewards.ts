export const rewards = {
  bloomLabel: 'Today’s bloom: {{done}} of {{target}}',
  nameAndStage: '{{name}} · {{stage}}',
  taskDone: 'Nicely done!',
  stepDone: 'One small step done.',
  severalDone: '{{count, number}} things done!',
  bloomFull: 'Your bloom is full!',
  grew: 'Your companion grew: {{stage}}!',
  reopened: 'Back on your list.',
  proud: 'That was a big one!',
} as const;
