export const search = {
  title: '搜索',
  placeholder: '标题、步骤和备注',
  start: '想找什么？',
  startBody: '已完成的任务也会搜到。',
  none: '没有找到这些字',
  noneBody: '试试少写几个字。',
};
