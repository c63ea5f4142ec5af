export const rewards = {
  bloomLabel: '今日のお花：{{target}}枚中{{done}}枚',
  nameAndStage: '{{name}}・{{stage}}',
  taskDone: 'できましたね！',
  stepDone: '小さな一歩、できました。',
  severalDone: '{{count, number}}個できました！',
  bloomFull: 'お花が満開です！',
  grew: 'なかまが「{{stage}}」に育ちました！',
  reopened: 'リストに戻しました。',
  proud: '大仕事でしたね！',
};
