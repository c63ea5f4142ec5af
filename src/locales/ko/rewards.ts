export const rewards = {
  bloomLabel: '오늘의 꽃: {{target}}장 중 {{done}}장',
  nameAndStage: '{{name}} · {{stage}}',
  taskDone: '잘했어요!',
  stepDone: '작은 단계 하나 끝.',
  severalDone: '{{count, number}}개 해냈어요!',
  bloomFull: '꽃이 활짝 피었어요!',
  grew: '친구가 자랐어요: {{stage}}!',
  reopened: '목록으로 돌아왔어요.',
  proud: '큰일을 해냈어요!',
};
