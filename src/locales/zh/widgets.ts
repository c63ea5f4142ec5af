export const widgets = {
  bloom: '今日小花',
  bloomLabel: '今日小花：{{done, number}}/{{target, number}}',
  next: '接下来',
  more: '还有 {{count, number}} 个',
  add: '添加任务',
  finish: '完成“{{title}}”',
  finished: '已完成：{{title}}',
  empty: '还没有安排，加一件小事？',
  allDone: '暂时都做完了，歇一会儿吧。',
  focus: {
    title: '专注时间',
    running: '{{name}}正陪着你',
    paused: '已暂停，还剩 {{time}}。慢慢来。',
    endTitle: '专注时间结束了',
    endBody: '这段时间很值得。伸个懒腰吧？',
  },
};
