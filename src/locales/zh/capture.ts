export const capture = {
  examples: ['明天下午3点看牙医', '每天8点吃药', '周五给妈妈打电话', '20分钟后喝茶'],
  try: '如：{{example}}',
  keepWords: '保留为普通文字',
  datesRead: '会识别日期，如 {{title}}：{{when}}',
  open: '打开',
  addedFor_other: '已添加 {{count}} 个任务：{{when}}。',
  addedMany_other: '已把 {{count}} 个任务添加到各自的日子。',
  ticked_other: '已勾选的 {{count}} 行没有添加。',
};
