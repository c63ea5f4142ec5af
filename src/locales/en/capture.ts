export const capture = {
  examples: ['dentist tue 3pm', 'meds every day 8am', 'call mum tomorrow', 'tea in 20 min'],
  try: 'e.g. {{example}}',
  keepWords: 'Keeps the words as plain text',
  datesRead: 'Dates are read, such as {{title}}: {{when}}',
  open: 'Open',
  addedFor_one: 'Added for {{when}}.',
  addedFor_other: '{{count}} tasks added for {{when}}.',
  addedMany_one: '{{count}} task added, on its own day.',
  addedMany_other: '{{count}} tasks added, each on its own day.',
  ticked_one: '{{count}} ticked line was left out.',
  ticked_other: '{{count}} ticked lines were left out.',
} as const;
