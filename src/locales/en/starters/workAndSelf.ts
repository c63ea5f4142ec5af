export const workAndSelf = {
  shower: {
    cues: 'shower, bath, wash+hair',
    steps: [
      'Put a towel in the bathroom',
      'Lay out something comfy to wear',
      'Start a song you like',
      'Turn on the water and step in',
    ],
  },
  exercise: {
    cues: 'exercise, workout, work out, gym, go+run, jog*, yoga, walk, stretch*, swim*',
    steps: [
      'Get out your shoes or your kit',
      'Get changed',
      'Fill a bottle of water',
      'Move gently for five minutes',
      'Choose whether to carry on',
    ],
  },
  presentation: {
    cues: 'presentation*, slides, speech, pitch',
    steps: [
      'Open a blank file and give it a title',
      'Write the one thing they should remember',
      'List three points',
      'Make one rough slide for each',
      'Say it through once',
    ],
  },
  meeting: {
    cues: 'meeting*, interview*, agenda',
    steps: [
      'Check the time and the place',
      'Write what you want from it',
      'Note two things to say or ask',
      'Put what you need in one spot',
    ],
  },
  homework: {
    cues: 'homework, assignment*, worksheet*, coursework, problem set',
    steps: [
      'Put it open in front of you',
      'Read just the first question',
      'Do the easiest part',
      'Work for ten minutes',
      'Mark anything to ask about',
    ],
  },
  study: {
    cues: 'study*, revise, revision, exam, exams, learn, flashcards, quiz',
    steps: [
      'Open your notes',
      'Choose one small topic',
      'Read for five minutes',
      'Close them and write what you recall',
      'Mark where to start next time',
    ],
  },
  writing: {
    cues: 'write, essay*, report, thesis, dissertation, draft, article, blog, proposal',
    steps: [
      'Open the file and type a title',
      'Jot three points in any order',
      'Write one messy paragraph',
      'Keep going for ten minutes',
      'Leave a note on what comes next',
    ],
  },
  reading: {
    cues: 'read, reading, chapter*',
    steps: ['Open it at your page', 'Settle somewhere comfy', 'Read one page', 'Read on for five minutes'],
  },
};
