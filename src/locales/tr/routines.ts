export const routines = {
  paused: 'Duraklatıldı',
  pausedBody: 'Şimdilik duraklatıldı. Bir tarih verince ya da bitirince yeniden başlar.',
  lastDone: 'En son yapıldı',
  done: 'Yapıldı',
  doneAt: 'Yapıldı: {{time}}',
  snoozed: 'Ertelendi',
  hasNotes: 'Notları var',
  said: {
    paused: 'Şimdilik duraklatıldı.',
    stopped: 'Artık tekrarlanmayacak.',
    skippedInstead: 'Rutinler yalnızca bu seferi atlıyor.',
  },
  dayStart: { title: 'Yeni günün başlangıcı', midnight: 'Gece yarısı' },
};
