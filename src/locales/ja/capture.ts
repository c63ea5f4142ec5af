export const capture = {
  examples: ['明日15時に歯医者', '毎日8時に薬', '金曜日に母へ電話', '20分後にお茶'],
  try: '例：{{example}}',
  keepWords: '日付にせず、文字のまま残します',
  datesRead: '日付を読み取ります（{{title}}：{{when}} など）',
  open: '開く',
  addedFor_other: '{{when}}に{{count}}件追加しました。',
  addedMany_other: '{{count}}件をそれぞれの日に追加しました。',
  ticked_other: 'チェック済みの{{count}}行は除きました。',
};
