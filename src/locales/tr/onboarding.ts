export const onboarding = {
  welcome: {
    title: 'Küçük adımlar da sayılır',
    body: 'Büyük işleri minik parçalara böl. Bitirdiğin her adım hemen küçük bir ödül kazandırır.',
  },
  companion: {
    title: 'Kiraz çiçeğinle tanış',
    body: 'Sen bir şey bitirdikçe büyür. Ne kadar uzak kalırsan kal, hiç solmaz.',
  },
  bloom: {
    title: 'Seri yok. Suçluluk yok.',
    body: 'Her gün açtıracağın yeni bir çiçek var; sakin günlerde hiçbir şey kaybetmezsin. Kaç yaprak iyi gelir?',
  },
  nameLabel: 'Adı ne olsun?',
  suggestedName: 'Sakura',
  targets: { of3: 'Sakin', of5: 'Dengeli', of8: 'Canlı' },
  targetLabel: '{{name}}: günde {{petals}}',
  changeLater: 'Bunu istediğin zaman değiştirebilirsin.',
  page: 'Kart {{page}}/{{pages}}',
  next: 'İleri',
  begin: 'Hadi başlayalım',
};
