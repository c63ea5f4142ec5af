export const home = {
  foldClothes: {
    cues: 'katla*, ütü*, çamaşır*+yerleştir*',
    steps: [
      'Giysileri yatağın üstüne dök',
      'Dinleyecek bir şey aç',
      'En büyük beş parçayla başla',
      'Bir yığını yerine koy',
      'Kalanını da bitir, düzgün olmasa da olur',
    ],
  },
  laundry: {
    cues: 'çamaşır*',
    steps: [
      'Ortalıktan beş parça giysi topla',
      'Bir makinelik çamaşırı götür',
      'Makineyi çalıştır ve alarm kur',
      'As ya da kurutucuya at',
    ],
  },
  dishes: {
    cues: 'bulaşık*, bulaşığ*',
    steps: [
      'Ilık suyu aç',
      'Bulaşıkları lavaboya getir',
      'Sadece bardakları yıka',
      'Beş parça daha yıka',
      'Tencereleri suda beklet',
    ],
  },
  fridge: {
    cues: 'buzdolab*, dondurucu*',
    steps: ['Dolabın yanına bir çöp poşeti koy', 'Bir rafı boşalt', 'O rafı sil', 'İstediklerini geri koy'],
  },
  kitchen: {
    cues: 'mutfak*, mutfağ*, fırını, ocağı',
    steps: ['Üç parça çöp at', 'Bulaşıkları lavaboya taşı', 'Yiyecekleri kaldır', 'Tek bir yüzeyi sil'],
  },
  bathroom: {
    cues: 'banyoyu, banyo*+temiz*, tuvalet*, klozet*, lavabo*',
    steps: [
      'Temizleyiciyi ve bezi banyoya koy',
      'Lavabonun çevresini boşalt ve sil',
      'Klozeti temizle',
      'Küveti ya da duşu durula',
      'Temiz bir havlu as',
    ],
  },
  floors: {
    cues: 'süpür*, paspas*, yerleri',
    steps: [
      'Süpürgeyi çıkar',
      'Bir odada yerdekileri topla',
      'O odanın ortasını süpür',
      'İçinden gelirse kenarları da yap',
    ],
  },
  sheets: {
    cues: 'çarşaf*, nevresim*',
    steps: ['Yastık kılıflarını çıkar', 'Kalanları da çıkar', 'Temiz çarşafı ser', 'Yastıkları ve nevresimi geçir'],
  },
  rubbish: {
    cues: 'çöpü, çöpleri, çöp at*, geri dönüşüm*',
    steps: ['En dolu poşeti bağla', 'Yenisini tak', 'Ayağına bir şey geçir', 'Dışarı çıkar'],
  },
  declutter: {
    cues: 'dolabı, dolapları, gardırop*, gardırob*, çekmece*, bağışla*, ayıkla*, depoyu',
    steps: [
      'Boş bir torba al',
      'Tek bir raf ya da çekmece seç',
      'Artık kullanmadığın üç şeyi çıkar',
      'Kalanları geri koy',
      'Torbayı kapının yanına bırak',
    ],
  },
  mealPlan: {
    cues: 'yemek plan*, yemek liste*, haftalık menü*',
    steps: ['Sevdiğin bir yemeği yaz', 'Evde ne olduğuna bak', 'İki kolay yemek daha ekle', 'Eksikleri listele'],
  },
  cook: {
    cues: 'pişir*, yemek yap*, yemeği*+hazırla*, yemeği*+yap*, kahvaltı*+hazırla*',
    steps: ['En kolay yemeği seç', 'Biraz yer aç', 'Malzemeleri çıkar', 'Doğramaya ya da kaynatmaya başla'],
  },
  plants: {
    cues: 'çiçekler*, bitki*, bahçe*, saksı*, çimler*',
    steps: [
      'Gidip bitkilere bir bak',
      'Suyu ya da gereken aleti getir',
      'Tek bir saksıyla ya da köşeyle ilgilen',
      'Beş dakika devam et',
    ],
  },
  repair: {
    cues: 'tamir*, onar*, bozuk*, monte*, arıza*',
    steps: [
      'Yapılacak yerin fotoğrafını çek',
      'Sorunu tek satırda yaz',
      'Kılavuzu ya da soracak birini bul',
      'Gerekenleri topla',
      'On dakika uğraş',
    ],
  },
  moving: {
    cues: 'taşın*, nakliye*',
    steps: [
      'Bir koli bul',
      'Az kullandığın şeylerle doldur',
      'Üstüne odanın adını yaz',
      'Yeni adresi kimlere vereceğini listele',
      'Sıradaki köşeyi seç',
    ],
  },
  packing: {
    cues: 'bavul*, valiz*, çanta*+hazırla*',
    steps: [
      'Çantayı açıp yatağa koy',
      'Bilet, kimlik ve şarj aletini koy',
      'Günleri say ve giysileri çıkar',
      'Bakım eşyalarını ekle',
      'En son konacakları not et',
    ],
  },
  trip: {
    cues: 'tatil*, seyahat*, uçak bilet*, otel*, gezi*',
    steps: [
      'Tarihleri yaz',
      'Aşağı yukarı bir tutar belirle',
      'Üç seçeneğe bak',
      'Yeterince iyi olanı seç',
      'Bilgileri tek yerde sakla',
    ],
  },
  room: {
    cues: 'temizl*, odayı, odamı, odanı, evi+topla*, ortalığı, dağınık*, düzenle*, masayı',
    steps: [
      'Bir şarkı aç',
      'Çöpleri bir poşete topla',
      'Bardak ve tabakları mutfağa götür',
      'Giysileri tek yığın yap',
      'Tek bir yüzeyi boşalt',
    ],
  },
};
