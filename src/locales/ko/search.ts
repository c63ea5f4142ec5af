export const search = {
  title: '검색',
  placeholder: '제목, 단계, 메모',
  start: '무엇을 찾고 있나요?',
  startBody: '끝낸 일에서도 찾아요.',
  none: '그 말이 든 할 일이 없어요',
  noneBody: '단어를 줄이거나 일부만 써 보세요.',
};
