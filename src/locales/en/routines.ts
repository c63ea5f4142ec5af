export const routines = {
  paused: 'Paused',
  pausedBody: 'Paused for now. Give it a date, or finish it, and it starts again.',
  lastDone: 'Last done',
  done: 'Done',
  doneAt: 'Done at {{time}}',
  snoozed: 'Snoozed',
  hasNotes: 'Has notes',
  said: {
    paused: 'Paused in Someday.',
    stopped: 'It won’t repeat any more.',
    skippedInstead: 'Routines just skip this time.',
  },
  dayStart: { title: 'A new day starts at', midnight: 'Midnight' },
} as const;
