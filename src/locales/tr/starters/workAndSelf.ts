export const workAndSelf = {
  shower: {
    cues: 'duş, duşa, banyo yap*, saç*+yıka*',
    steps: ['Banyoya bir havlu koy', 'Rahat bir giysi hazırla', 'Sevdiğin bir şarkıyı aç', 'Suyu aç ve gir'],
  },
  exercise: {
    cues: 'spor, spora, egzersiz*, antrenman*, koşu, koşuya, yürüyüş*, yüzme*',
    steps: [
      'Ayakkabını ya da eşyalarını çıkar',
      'Üstünü değiştir',
      'Bir şişe su doldur',
      'Beş dakika hafifçe hareket et',
      'Devam edip etmeyeceğini seç',
    ],
  },
  presentation: {
    cues: 'sunum*, slayt*',
    steps: [
      'Boş bir dosya aç ve başlık koy',
      'Akılda kalacak tek şeyi yaz',
      'Üç madde sırala',
      'Her birine kabaca bir slayt yap',
      'Bir kez baştan sona anlat',
    ],
  },
  meeting: {
    cues: 'toplantı*, mülakat*, görüşme*',
    steps: [
      'Saate ve yere bak',
      'Ne elde etmek istediğini yaz',
      'Söyleyecek ya da soracak iki şey not et',
      'Gerekenleri bir yere koy',
    ],
  },
  homework: {
    cues: 'ödev*',
    steps: [
      'Ödevi açıp önüne koy',
      'Sadece ilk soruyu oku',
      'En kolay kısmı yap',
      'On dakika çalış',
      'Soracağın yerleri işaretle',
    ],
  },
  study: {
    cues: 'ders*, sınav*, öğren*, ezberle*, vizeye, vizeler*',
    steps: [
      'Notlarını aç',
      'Küçük bir konu seç',
      'Beş dakika oku',
      'Kapat ve aklında kalanı yaz',
      'Nereden devam edeceğini işaretle',
    ],
  },
  writing: {
    cues: 'rapor*, makale*, tez, tezi, tezim*, taslak*, taslağ*, kompozisyon*, yazıyı',
    steps: [
      'Dosyayı aç ve bir başlık yaz',
      'Sırasına bakmadan üç madde yaz',
      'Dağınık bir paragraf yaz',
      'On dakika devam et',
      'Sırada ne olduğunu not et',
    ],
  },
  reading: {
    cues: 'oku, okuma*, kitabı',
    steps: ['Kaldığın sayfayı aç', 'Rahat bir yere yerleş', 'Bir sayfa oku', 'Beş dakika daha oku'],
  },
};
