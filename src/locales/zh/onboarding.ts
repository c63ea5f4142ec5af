export const onboarding = {
  welcome: { title: '每一小步都算数', body: '把大事拆成小事。每完成一步，马上就有一份小奖励。' },
  companion: { title: '来见见你的小樱花', body: '你每完成一件事，它就长大一点。不管你离开多久，它都不会枯萎。' },
  bloom: {
    title: '不用打卡，不必内疚',
    body: '每天都有一朵新的小花等你点亮，歇一天也不会失去什么。几片花瓣比较舒服？',
  },
  nameLabel: '叫它什么好呢？',
  suggestedName: '小樱',
  targets: { of3: '轻松', of5: '平稳', of8: '活力' },
  targetLabel: '{{name}}：每天 {{petals}} 片',
  changeLater: '随时都可以改。',
  page: '第 {{page}} 张，共 {{pages}} 张',
  next: '下一步',
  begin: '开始吧',
};
