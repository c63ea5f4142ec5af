export const search = {
  title: 'Ara',
  placeholder: 'Başlıklar, adımlar ve notlar',
  start: 'Ne arıyorsun?',
  startBody: 'Biten görevlerde de aranır.',
  none: 'Bu sözcükler hiçbir yerde yok',
  noneBody: 'Daha azını ya da bir parçasını dene.',
};
