export const onboarding = {
  welcome: {
    title: '小さな一歩から',
    body: '大きなことは、小さく分けましょう。ステップをひとつ終えるたびに、すぐ小さなごほうびがもらえます。',
  },
  companion: {
    title: 'さくらの子です',
    body: '何かを終えるたびに育ちます。どれだけ離れていても、しおれることはありません。',
  },
  bloom: {
    title: '連続記録も、\n罪悪感もなし',
    body: '毎日、新しいお花を咲かせましょう。何もしない日があっても大丈夫。花びらは何枚がよさそうですか？',
  },
  nameLabel: 'なんて呼びましょう？',
  suggestedName: 'さくら',
  targets: { of3: 'ゆったり', of5: 'ほどよく', of8: 'げんき' },
  targetLabel: '{{name}}：1日{{petals}}枚',
  changeLater: 'あとからいつでも変えられます。',
  page: '{{pages}}枚中{{page}}枚目',
  next: '次へ',
  begin: 'はじめる',
};
