export interface GivenName {
  geez: string;
  latin: string;
}

export interface NamingTradition {
  M: GivenName[];
  F: GivenName[];
}

function list(pairs: string): GivenName[] {
  return pairs
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [geez = '', latin = ''] = pair.split(':');
      return { geez, latin };
    });
}

// Model-written lists, each with its commonest names first.

export const AMHARIC: NamingTradition = {
  M: list(`
    ተስፋዬ:Tesfaye አበበ:Abebe መሐመድ:Mohammed ከበደ:Kebede ጌታቸው:Getachew ታደሰ:Tadesse ግርማ:Girma
    አለሙ:Alemu በቀለ:Bekele ሙሉጌታ:Mulugeta ሰለሞን:Solomon ኃይሌ:Haile አሰፋ:Assefa ብርሃኑ:Birhanu
    አበራ:Abera ተሾመ:Teshome ዳዊት:Dawit ሰይድ:Seid መላኩ:Melaku ወርቁ:Worku ካሳ:Kassa ደረጀ:Dereje
    ሀብታሙ:Habtamu ጥላሁን:Tilahun ዮሐንስ:Yohannes ሞላ:Molla አዳነ:Adane ደምሴ:Demissie በላይ:Belay
    ይርጋ:Yirga ሲሳይ:Sisay ጋሻው:Gashaw እንድሪስ:Endris ሙሉቀን:Muluken አስማረ:Asmare ዘውዱ:Zewdu
    ተመስገን:Temesgen ቢተው:Bitew ጌትነት:Getnet ሞገስ:Moges አንዳርጌ:Andarge ውዱ:Wudu ቻላቸው:Chalachew
    ምስጋናው:Misganaw ይበልጣል:Yibeltal አዝመራው:Azmeraw ደጀኔ:Dejene ስንታየሁ:Sintayehu ታከለ:Takele
    ባይሳ:Bayisa ሽፈራው:Shiferaw አምሳሉ:Amsalu ገደፋው:Gedefaw ልዑል:Leul ናትናኤል:Natnael ያሬድ:Yared
    ቴዎድሮስ:Tewodros ክንዴ:Kinde ማሩ:Maru ዋለ:Wale ጥጋቡ:Tigabu እሸቱ:Eshetu አወቀ:Aweke ደሳለኝ:Desalegn
    ፈንታሁን:Fentahun መንግሥቱ:Mengistu አያሌው:Ayalew ዘሪሁን:Zerihun ነጋሽ:Negash ሹመት:Shumet`),
  F: list(`
    አልማዝ:Almaz ትዕግሥት:Tigist መሠረት:Meseret ፀሐይ:Tsehay ገነት:Genet አስቴር:Aster ፋጡማ:Fatuma
    ሙሉ:Mulu አበበች:Abebech ሕይወት:Hiwot ሰላም:Selam ብርቱካን:Birtukan እመቤት:Emebet ሐና:Hana
    የሺ:Yeshi ጥሩወርቅ:Tiruwork መቅደስ:Mekdes ዘውዲቱ:Zewditu እናት:Enat ትርንጎ:Tiringo ራሔል:Rahel
    ባንቺ:Banchi ዓለምነሽ:Alemnesh ወርቅነሽ:Worknesh ደስታ:Desta ቃልኪዳን:Kalkidan ማስተዋል:Mastewal
    እቴነሽ:Etenesh ሀብታም:Habtam አስናቀች:Asnakech ውዴ:Wude የኔነሽ:Yenenesh ሰብለ:Seble ማርታ:Marta
    ዘይነባ:Zeyneba እየሩስ:Eyerus ብዙዬ:Bizuye ታንጉት:Tangut ፍቅርተ:Fikirte አገሬ:Agere መዓዛ:Meaza
    ሙሉነሽ:Mulunesh ቤዛ:Beza ጽጌ:Tsige ላቀች:Lakech አዳነች:Adanech ስንዱ:Sindu ሊዲያ:Lidiya`),
};

export const OROMO: NamingTradition = {
  M: list(`
    ቶሎሳ:Tolosa ገመቹ:Gemechu አህመድ:Ahmed ጫላ:Chala አብዲ:Abdi ደበላ:Debela ጉተማ:Gutema ከድር:Kedir
    ፈይሳ:Feyisa ለሚ:Lemi ረጋሳ:Regasa ዲሪባ:Diriba መገርሳ:Megersa ሁሴን:Hussein ዋቅጅራ:Wakjira
    ቡልቻ:Bulcha ነገሪ:Negeri ኦላና:Olana ሁንዴ:Hunde ጀማል:Jemal ዱጋሳ:Dugasa ቀነኒሳ:Kenenisa ሌንጮ:Lencho
    ኢተፋ:Itefa በዳሳ:Bedasa ሚልኬሳ:Milkesa ጉዲና:Gudina ቱፋ:Tufa ሮባ:Roba ዋቆ:Wako ቦሩ:Boru ጋሪ:Gari
    ኡመር:Umer ፈይራ:Feyera ሂርጳ:Hirpa ጅሬኛ:Jiregna ኤባ:Eba ናኦል:Naol ሞሲሳ:Mosisa ተርፋ:Terfa
    ገለታ:Geleta ኩምሳ:Kumsa ዳባ:Daba ኢብሳ:Ibsa ያደታ:Yadeta ሶሬሳ:Soresa ፉፋ:Fufa ዲንቃ:Dinka
    ቢቂላ:Bikila ጉዮ:Guyo አዱኛ:Adugna ኡርጌሳ:Urgesa ሙክታር:Muktar ኢብራሂም:Ibrahim በከልቻ:Bekelcha`),
  F: list(`
    ጫልቱ:Chaltu አያንቱ:Ayantu ሌሊሴ:Lelise ሀዊ:Hawi አሚና:Amina ደራርቱ:Derartu ቦንቱ:Bontu ሌንሳ:Lensa
    ኩለኒ:Kuleni ኦብሴ:Obse ሲፈን:Sifen ቢፍቱ:Biftu ዱሬቲ:Dureti ጃለኔ:Jalene መርቱ:Mertu ገዲሴ:Gedise
    ኤቢሴ:Ebise ከዲጃ:Kedija ሶሬቲ:Soreti ኢፍቱ:Iftu ቶለሺ:Toleshi ሎሚ:Lomi አርፋሴ:Arfase ደሜ:Deme
    ሀሊማ:Halima ሞሚና:Momina ነጋሴ:Negase ቀበኔ:Kebene ሲንቦ:Sinbo ኡርጌ:Urge ዘሀራ:Zehara ሚሊኪ:Miliki`),
};

export const TIGRINYA: NamingTradition = {
  M: list(`
    ሓጎስ:Hagos በርሀ:Berhe ካሕሳይ:Kahsay ኪሮስ:Kiros ግደይ:Gidey ገብረመድህን:Gebremedhin ተኽላይ:Teklay
    ኣብርሃ:Abrha ኣረጋዊ:Aregawi ጎይትኦም:Goitom ሓድጉ:Hadgu ገብረማርያም:Gebremariam ኪዳነ:Kidane ፀጋይ:Tsegay
    ሃፍቶም:Haftom ክብሮም:Kibrom መብራህቱ:Mebrahtu ወልዱ:Weldu ግርማይ:Girmay ኣፅብሃ:Atsbha ረዳኢ:Redae
    ጉዕሽ:Guesh ተወልደ:Tewelde ገብረኪዳን:Gebrekidan መሓሪ:Mehari ዘርኣይ:Zeray ፍስሃ:Fisseha ንጉሰ:Niguse
    ሓዱሽ:Hadush የማነ:Yemane ተኸስተ:Tekeste ሙዑዝ:Muuz ኣማኑኤል:Amanuel ፊልሞን:Filmon ሃይላይ:Haylay
    ወልደገብርኤል:Weldegebriel ባራኺ:Baraki ስዩም:Siyum ተስፋሁነኝ:Tesfahunegn ኣታኽልቲ:Atakilti`),
  F: list(`
    ለተብርሃን:Letebrhan ኣብረኸት:Abrehet ትርሓስ:Tirhas መብሪሂት:Mebrihit ኣልጋነሽ:Alganesh ሓዳስ:Hadas
    ፍረወይኒ:Freweyni ኣኽበረት:Akberet ምሕረት:Mihret ሮማን:Roman ለምለም:Lemlem ብርኽቲ:Birikti ኪዳን:Kidan
    ሰናይት:Senait ፅጌረዳ:Tsigereda ንግስቲ:Nigisti ሓረጉ:Haregu ሉዋም:Luwam ሄለን:Helen ዮርዳኖስ:Yordanos
    መድህን:Medhin ኣዜብ:Azeb ሚዛን:Mizan ኣስመረት:Asmeret ራህዋ:Rahwa ሳባ:Saba ወይኒ:Weyni ዘውዴ:Zewde`),
};
