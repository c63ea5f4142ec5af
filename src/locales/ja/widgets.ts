export const widgets = {
  bloom: '今日のお花',
  bloomLabel: '今日のお花：{{target, number}}枚中{{done, number}}枚',
  next: '次はこれ',
  more: 'ほか{{count, number}}件',
  add: 'タスクを追加',
  finish: '「{{title}}」を完了にする',
  finished: '完了：{{title}}',
  empty: '予定はありません。小さなことをひとつ、どう？',
  allDone: '今はこれでおしまい。少し休みましょう。',
  focus: {
    title: '集中の時間',
    running: '{{name}}がそばにいます',
    paused: '残り{{time}}でひと休み中。ゆっくりどうぞ。',
    endTitle: '集中の時間が終わりました',
    endBody: 'いい時間でしたね。少しのびをしませんか？',
  },
};
