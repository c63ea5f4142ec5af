export const onboarding = {
  welcome: {
    title: 'Small steps count',
    body: 'Break big things into tiny ones. Every step you finish earns a little reward, right away.',
  },
  companion: {
    title: 'Meet your blossom',
    body: 'It grows each time you finish something. It never wilts, however long you’re away.',
  },
  bloom: {
    title: 'No streaks. No guilt.',
    body: 'Each day has a fresh bloom to fill, and quiet days cost nothing. How many petals feel good?',
  },
  nameLabel: 'What shall we call it?',
  suggestedName: 'Sakura',
  targets: { of3: 'Gentle', of5: 'Steady', of8: 'Lively' },
  targetLabel: '{{name}}: {{petals}} a day',
  changeLater: 'You can change this any time.',
  page: 'Card {{page}} of {{pages}}',
  next: 'Next',
  begin: 'Let’s begin',
} as const;
