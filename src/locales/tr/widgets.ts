export const widgets = {
  bloom: 'Bugünün çiçeği',
  bloomLabel: 'Bugünün çiçeği: {{done, number}}/{{target, number}}',
  next: 'Sıradaki',
  more: '+{{count, number}} daha',
  add: 'Görev ekle',
  finish: 'Bitir: {{title}}',
  finished: 'Bitti: {{title}}',
  empty: 'Plan yok — minicik bir iş ekleyelim mi?',
  allDone: 'Şimdilik bu kadar. Biraz dinlen.',
  focus: {
    title: 'Odak zamanı',
    running: '{{name}} sana eşlik ediyor',
    paused: 'Duraklatıldı, {{time}} kaldı. Acele etme.',
    endTitle: 'Odak zamanı bitti',
    endBody: 'Güzel geçti. Biraz esnemeye ne dersin?',
  },
};
