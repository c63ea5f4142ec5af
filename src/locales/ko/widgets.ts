export const widgets = {
  bloom: '오늘의 꽃',
  bloomLabel: '오늘의 꽃: {{target, number}}장 중 {{done, number}}장',
  next: '다음 할 일',
  more: '+{{count, number}}개 더',
  add: '할 일 추가',
  finish: '{{title}} 완료하기',
  finished: '완료: {{title}}',
  empty: '계획이 없어요. 작은 일 하나 어때요?',
  allDone: '지금은 여기까지. 잠깐 쉬어요.',
  focus: {
    title: '집중 시간',
    running: '{{name}}, 곁에서 함께해요',
    paused: '{{time}} 남기고 쉬는 중. 천천히 해요.',
    endTitle: '집중 시간이 끝났어요',
    endBody: '좋은 시간이었어요. 기지개 한번 켤까요?',
  },
};
