export const search = {
  title: '検索',
  placeholder: 'タイトル、ステップ、メモ',
  start: '何を探していますか？',
  startBody: '完了したタスクも探します。',
  none: '見つかりませんでした',
  noneBody: '言葉を減らすか、一部だけで試してみて。',
};
