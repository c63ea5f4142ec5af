export const capture = {
  examples: ['내일 오후 3시 치과', '매일 8시 약', '금요일 엄마한테 전화', '20분 후 차 마시기'],
  try: '예: {{example}}',
  keepWords: '날짜로 읽지 않고 글자 그대로 둬요',
  datesRead: '날짜를 읽어요. 예: {{title}}, {{when}}',
  open: '열기',
  addedFor_other: '{{count}}개 추가했어요: {{when}}',
  addedMany_other: '{{count}}개를 각자의 날짜에 추가했어요.',
  ticked_other: '체크된 {{count}}줄은 뺐어요.',
};
