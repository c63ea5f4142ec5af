export const search = {
  title: 'Search',
  placeholder: 'Titles, steps and notes',
  start: 'What are you looking for?',
  startBody: 'Finished tasks are searched too.',
  none: 'Nothing has those words',
  noneBody: 'Try fewer, or part of one.',
} as const;
