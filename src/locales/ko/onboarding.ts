export const onboarding = {
  welcome: {
    title: '작은 걸음도 소중해요',
    body: '큰 일은 잘게 나눠 보세요. 한 단계를 끝낼 때마다 바로 작은 보상을 받아요.',
  },
  companion: {
    title: '벚꽃 친구를 만나 보세요',
    body: '무언가를 끝낼 때마다 자라요. 아무리 오래 자리를 비워도 시들지 않아요.',
  },
  bloom: {
    title: '연속 기록도, 죄책감도 없어요',
    body: '날마다 새 꽃을 피워요. 쉬어 가는 날에도 잃는 건 없어요. 꽃잎은 몇 장이 좋을까요?',
  },
  nameLabel: '뭐라고 부를까요?',
  suggestedName: '벚꽃이',
  targets: { of3: '느긋하게', of5: '꾸준하게', of8: '활기차게' },
  targetLabel: '{{name}}: 하루 {{petals}}장',
  changeLater: '언제든 바꿀 수 있어요.',
  page: '카드 {{pages}}장 중 {{page}}번째',
  next: '다음',
  begin: '시작하기',
};
