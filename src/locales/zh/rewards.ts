export const rewards = {
  bloomLabel: '今日小花：{{done}}/{{target}}',
  nameAndStage: '{{name}} · {{stage}}',
  taskDone: '做得好！',
  stepDone: '完成了一小步。',
  severalDone: '完成了 {{count, number}} 件事！',
  bloomFull: '你的小花盛开啦！',
  grew: '伙伴长大了：{{stage}}！',
  reopened: '已回到清单。',
  proud: '这可是件大事！',
};
