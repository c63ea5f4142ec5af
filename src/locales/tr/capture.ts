export const capture = {
  examples: ['yarın 15:00 dişçi', 'her gün 08:00 ilaç', 'cuma annemi ara', '20 dk sonra çay'],
  try: 'Örn. {{example}}',
  keepWords: 'Sözcükleri düz metin olarak bırakır',
  datesRead: 'Tarihler okunuyor, örneğin {{title}}: {{when}}',
  open: 'Aç',
  addedFor_one: 'Eklendi: {{when}}.',
  addedFor_other: '{{count}} görev eklendi: {{when}}.',
  addedMany_one: '{{count}} görev kendi gününe eklendi.',
  addedMany_other: '{{count}} görev kendi günlerine eklendi.',
  ticked_one: 'İşaretli {{count}} satır alınmadı.',
  ticked_other: 'İşaretli {{count}} satır alınmadı.',
};
