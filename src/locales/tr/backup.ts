export const backup = {
  title: 'Yedek',
  export: 'Yedek al',
  exportHint: 'Görevlerin, ödüllerin ve ayarların tek dosyada',
  restore: 'Yedekten geri yükle',
  restoreHint: 'Dosyadakileri ekler, daha yeni olanları korur',
  offer: 'Yedeğim var',
  upgrading: {
    title: 'Yeni sürüme yerleşiyoruz',
    body: 'Görevlerin taşınıyor. Bu yalnızca bir kez olur ve uygulamayı kapatsan da hiçbir şey kaybolmaz.',
  },
  stages: {
    gathering: 'Her şey toplanıyor…',
    reading: 'Dosya açılıyor…',
    checking: 'Dosya kontrol ediliyor…',
    saving: 'Her şey yerine konuyor…',
  },
  exported: 'Yedeğinin adı: {{name}}. Güvenli bir yerde sakla.',
  offered:
    'Kaydettiysen ya da gönderdiysen yedeğinin adı {{name}}. Paylaşım penceresini kapattıysan bir kopya saklanmadı.',
  partial:
    'Bu cihazın depolaması yanıt vermiyor. Yedekte açık görevlerin ve ayarların var, ama eski geçmiş ve ödülleri eksik olabilir. Lütfen önceki yedeklerini de sakla.',
  exportedTooLarge:
    'Yedeğin ({{name}}) {{limit, number}} MB sınırını aşıyor, bu yüzden uygulama onu geri yükleyemez. İçinde her şey okunabilir metin olarak duruyor. Önceki yedeklerini de sakla.',
  exportFailed: 'Şu an yedek alınamadı. Cihaz dolu olabilir. Listen olduğu gibi duruyor.',
  restored_one: 'Geri yüklendi. Yedekte {{count, number}} görev vardı.',
  restored_other: 'Geri yüklendi. Yedekte {{count, number}} görev vardı.',
  nothingNew: 'Bu yedekte buradakilerden daha yeni bir şey yok.',
  saveFailed: 'Kaydedilemedi. Cihaz dolu olabilir. Hiçbir şey değişmedi.',
  deletedSince_one: 'Yedekte sonradan silinmiş {{count, number}} görev var. Geri getirelim mi?',
  deletedSince_other: 'Yedekte sonradan silinmiş {{count, number}} görev var. Geri getirelim mi?',
  andMore: 've {{count, number}} tane daha',
  bringBack: 'Geri getir',
  leaveDeleted: 'Hayır, teşekkürler',
  broughtBack_one: '{{count, number}} görev geri geldi.',
  broughtBack_other: '{{count, number}} görev geri geldi.',
  refused: {
    tooLarge: 'Bu dosya çok büyük. Bir yedek en fazla {{limit, number}} MB olabilir. Hiçbir şey değişmedi.',
    unreadable: 'Bu dosya açılamadı. Yeniden seçmeyi dene. Hiçbir şey değişmedi.',
    notUtf8: 'Bu dosya UTF-8 metni değil; ya bir yedek değil ya da başka biçimde kaydedilmiş. Hiçbir şey değişmedi.',
    empty: 'Bu dosya boş. Hiçbir şey değişmedi.',
    foreign: 'Bu dosya bir Gentle Do List yedeği değil. Hiçbir şey değişmedi.',
    broken: 'Bu dosya hasarlı ya da yarım kalmış. Başka bir kopyayı dene. Hiçbir şey değişmedi.',
    newer: 'Bu yedek daha yeni bir sürümden. Geri yüklemek için uygulamayı güncelle. Hiçbir şey değişmedi.',
    badEntry:
      'Bu yedek hasarlı: {{entry, number}} numaralı kayıttaki “{{field}}” alanı okunamıyor. Hiçbir şey değişmedi.',
    clash:
      'Bu yedek hasarlı: {{entry, number}} numaralı kayıt başka bir şeyin kimliğini taşıyor. Hiçbir şey değişmedi.',
  },
};
