export const routines = {
  paused: '已暂停',
  pausedBody: '暂时停下了。定个日期或完成它，就会重新开始。',
  lastDone: '上次完成',
  done: '已完成',
  doneAt: '{{time}} 完成',
  snoozed: '已暂缓',
  hasNotes: '有备注',
  said: { paused: '已暂停重复。', stopped: '不再重复了。', skippedInstead: '重复任务只跳过这一次。' },
  dayStart: { title: '新的一天开始于', midnight: '午夜' },
};
