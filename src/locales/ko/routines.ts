export const routines = {
  paused: '쉬는 중',
  pausedBody: '지금은 쉬고 있어요. 날짜를 정하거나 완료하면 다시 시작해요.',
  lastDone: '마지막 완료',
  done: '완료',
  doneAt: '{{time}}에 완료',
  snoozed: '미뤄 둠',
  hasNotes: '메모 있음',
  said: {
    paused: '반복을 잠시 쉬어요.',
    stopped: '이제 반복하지 않아요.',
    skippedInstead: '반복되는 일은 이번만 건너뛰어요.',
  },
  dayStart: { title: '하루가 시작되는 시각', midnight: '자정' },
};
