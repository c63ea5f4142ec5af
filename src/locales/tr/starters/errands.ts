export const errands = {
  hardMessage: {
    cues: 'özür*, zor+mesaj*, zor+konuşma*, hayır de*, şikayet*, istifa*, zam+iste*',
    steps: [
      'Sohbeti değil, boş bir not aç',
      'Bilmesini istediğin tek şeyi yaz',
      'Başına nazik bir cümle ekle',
      'Bir kez sesli oku',
      'Kopyala ve gönder',
    ],
  },
  thanks: {
    cues: 'teşekkür*, tebrik*, kart*+yaz*',
    steps: ['En üste adını yaz', 'Seni sevindiren bir şeyi söyle', 'Sıcak bir son cümle ekle', 'Yolla gitsin'],
  },
  catchUp: {
    cues: 'annem*+ara, babam*+ara, ablam*+ara, abim*+ara, kardeşim*+ara, dedem*+ara, anneannem*+ara, babaannem*+ara, arkadaş*+ara, hatır*+sor*',
    steps: [
      'Rehberde adını bul',
      'Anlatacak ya da soracak bir şey düşün',
      'Rahat bir yere geç',
      'Ara ve ne kadar vaktin olduğunu söyle',
    ],
  },
  inbox: {
    cues: 'gelen kutu*, mailler*, e postalar*, okunmamış*',
    steps: [
      'Gelen kutusunu aç, sadece bak',
      'Yanıt istemeyen beş taneyi arşivle',
      'En kolayını yanıtla',
      'Üç taneyi sonraya işaretle ve kapat',
    ],
  },
  call: {
    cues: 'ara, aramak, aranacak, telefon et*, telefon aç*, sesli mesaj*',
    steps: [
      'Numarayı bul',
      'İlk cümleni not et',
      'Sorabilecekleri şeyleri yanına koy',
      'Bir nefes al ve ara',
      'Konuşulanı not et',
    ],
  },
  message: {
    cues: 'mesaj*, e posta*, eposta*, mail at*, maile, cevap*, yanıtla*',
    steps: [
      'Yazışmayı aç',
      'Asıl konuyu tek satırda kabaca yaz',
      'Bir selam ve bir kapanış ekle',
      'Bir kez oku ve gönder',
    ],
  },
  cancel: {
    cues: 'iptal*, abonelik*, aboneliğ*',
    steps: [
      'Sitesini ya da uygulamasını aç',
      'Giriş yap ya da şifreni yenile',
      'Hesap bölümünde iptali ara',
      'Sonuna kadar git ve onayı sakla',
    ],
  },
  sendBack: {
    cues: 'iade*, geri gönder*',
    steps: ['Ürünü kapının yanına koy', 'Siparişi ya da fişi bul', 'Nasıl iade alındığına bak', 'Paketle', 'Teslim et'],
  },
  parcel: {
    cues: 'kargo*, postane*, koli*+gönder*, mektu*+gönder*',
    steps: [
      'Göndereceğin şeyi masaya koy',
      'Bir zarf ya da kutu bul',
      'Adresi yaz',
      'Anahtarlarının yanına bırak',
      'Teslim et',
    ],
  },
  gift: {
    cues: 'hediye*',
    steps: ['Sevdiği üç şeyi yaz', 'Aşağı yukarı bir tutar belirle', 'On dakika bakın', 'İlk beğendiğini al'],
  },
  groceries: {
    cues: 'markete, market alışveriş*, marketten, pazara, bakkal*, manav*, alışveriş liste*',
    steps: [
      'Açık buzdolabının fotoğrafını çek',
      'Gereken beş şeyi yaz',
      'Çantaları kapının yanına koy',
      'Git ya da sipariş ver',
      'Soğukları yerleştir',
    ],
  },
  buy: {
    cues: 'satın al*, sipariş*, alışveriş*',
    steps: [
      'Tam olarak ne gerektiğini yaz',
      'Bakacağın tek bir mağaza seç',
      'En çok üç taneyi karşılaştır',
      'Yeterince iyi olanı al',
    ],
  },
  tax: {
    cues: 'vergi*, beyanname*',
    steps: [
      'Vergi adında bir klasör aç',
      'Son günü öğren ve not et',
      'Klasöre tek bir belge koy',
      'Bulunacak belgeleri listele',
      'Giriş yap ya da formu edin',
      'Sadece adını ve bilgilerini doldur',
    ],
  },
  invoice: {
    cues: 'fatura*+kes*, fatura*+gönder*, puantaj*',
    steps: [
      'Son gönderdiğini aç',
      'Kopyala ve tarihi değiştir',
      'Yapılan işi kabaca yaz',
      'Rakamlara bir kez bak',
      'Gönder',
    ],
  },
  bill: {
    cues: 'fatura*, öde, ödeme*, kira, kirayı, aidat*',
    steps: [
      'Faturayı bul',
      'Sadece tutara ve tarihe bak',
      'Ödeme yaptığın yeri aç',
      'Bilgileri gir ve kontrol et',
      'Dekontu sakla',
    ],
  },
  budget: {
    cues: 'bütçe*, ekstre*, harcama*',
    steps: [
      'Bir içecek al, güzel bir yere otur',
      'Hesabını aç, sadece bak',
      'Aylık gelirini yaz',
      'Üç düzenli gideri yaz',
      'Bir dahaki sefere bakacağın şeyi not et',
    ],
  },
  expenses: {
    cues: 'masraf*, fişler*, makbuz*',
    steps: [
      'Bir fiş bul',
      'Diğerlerini bir yerde topla',
      'Her birinin fotoğrafını çek',
      'İlkini gir',
      'Kalanları gir ve gönder',
    ],
  },
  renew: {
    cues: 'yenile*, pasaport*, ehliyet*, vize başvuru*, kimlik*, kimliğ*',
    steps: [
      'Elindekini bul ve tarihine bak',
      'Resmî sayfayı aç',
      'İstenenleri listele',
      'Listedeki ilk şeyi hazırla',
      'Forma başla ya da randevu al',
    ],
  },
  prescription: {
    cues: 'reçete*, eczane*, ilaç*+yazdır*',
    steps: ['Kutuyu ya da reçeteyi bul', 'Eczanenin numarasını bul', 'Gerekeni sor', 'Ne zaman alacağını seç'],
  },
  appointment: {
    cues: 'randevu*, dişçi*, doktor*, veteriner*, kuaför*, berber*, muayene*',
    steps: [
      'Numarayı ya da randevu sayfasını bul',
      'Sana uyan iki zaman seç',
      'Ne için olduğunu tek satırda yaz',
      'Randevuyu al',
      'Takvimine ekle',
    ],
  },
  post: {
    cues: 'zarflar*, mektupları, postaları, posta kutu*',
    steps: [
      'Zarfları üst üste koy',
      'Reklamları ayır',
      'Sadece en üsttekini aç',
      'İkiye ayır: yapılacak ve saklanacak',
      'Yapılacaklardan birini görev olarak ekle',
    ],
  },
  job: {
    cues: 'özgeçmiş*, iş başvuru*, iş ilan*, ön yazı*, staj*',
    steps: [
      'İlanı ya da son özgeçmişini aç',
      'Aradıkları üç şeyi not et',
      'Her biri için kabaca bir satır yaz',
      'On dakika düzelt',
      'Gönder ya da ne zaman göndereceğini seç',
    ],
  },
  form: {
    cues: 'formu, formunu, formları, başvur*, dilekçe*, kayıt*, kaydol*, sigorta*',
    steps: [
      'Formu aç',
      'Adını ve adresini yaz',
      'Kolay soruları yanıtla',
      'Bakman gerekenleri listele',
      'Boşlukları doldur ve gönder',
    ],
  },
  papers: {
    cues: 'evrak*, belgeler*, kağıtlar*, dosyala*',
    steps: [
      'Kâğıtları tek bir masaya getir',
      'En üstteki beşini al',
      'Her birini sakla, hallet ya da at',
      'Saklanacakları tek dosyaya koy',
    ],
  },
};
