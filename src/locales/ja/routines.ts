export const routines = {
  paused: 'お休み中',
  pausedBody: 'いまはお休み中です。日付を決めるか完了すると、また始まります。',
  lastDone: '前回の完了',
  done: '完了',
  doneAt: '{{time}}に完了',
  snoozed: 'スヌーズ中',
  hasNotes: 'メモあり',
  said: {
    paused: 'くり返しをお休みにしました。',
    stopped: 'くり返しを止めました。',
    skippedInstead: 'くり返しのタスクは今回だけスキップします。',
  },
  dayStart: { title: '1日が始まる時刻', midnight: '午前0時' },
};
