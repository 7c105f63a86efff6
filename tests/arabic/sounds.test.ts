import { isVowel } from '../../src/arabic/phonemes';
import { soundsOf } from '../../src/arabic/sounds';

const LATIN = Object.fromEntries(
  [...'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي'].map((letter, index) => [letter, [...'ʔbtθjħxdðrzsšṣḍṭẓʕɣfqklmnhwy'][index]]),
);

function transcribe(text: string, showStress = false): string {
  return soundsOf(text)
    .map(({ words }) =>
      words
        .map((word) =>
          word.map(({ sound, role }) =>
            showStress && role === 'stressed' ? sound.toUpperCase() : (LATIN[sound] ?? sound),
          ),
        )
        .map((sounds) => sounds.join(''))
        .join(' '),
    )
    .join(' | ');
}

function rows(table: string): string[][] {
  return table.split(/[;\n]/).map((row) => row.split('=').map((cell) => cell.trim()));
}

const CASES = {
  'every consonant': `أَسَد=ʔasad; بَاب=baab; تَمْر=tamr; ثَوْب=θawb; جَمَل=jamal; حُوت=ħuut; خُبْز=xubz
    دِيك=diik; ذَهَب=ðahab; رَجُل=rajul; زَيْت=zayt; سَمَك=samak; شَمْس=šams; صَقْر=ṣaqr; ضِفْدَع=ḍifdaʕ
    طِفْل=ṭifl; ظِلّ=ẓill; عِنَب=ʕinab; غُرَاب=ɣuraab; فِيل=fiil; قَلَم=qalam; كَلْب=kalb; لَحْم=laħm
    مَوْز=mawz; نُور=nuur; هِلَال=hilaal; وَلَد=walad; يَد=yad`,
  'lone syllables and letter names': `بَ=ba; بِ=bi; بُ=bu; بَا=baa; بِي=bii; بُو=buu; أَبْ=ʔab; بًا=ban; بٌ=bun; بٍ=bin
    آ=ʔaa; إِي=ʔii; أُو=ʔuu; وُو=wuu; يِي=yii; وَا=waa; الْ=ʔal; أَلِف=ʔalif; بَاء=baaʔ; وَاو=waaw; كَاف=kaaf
    زَاي=zaay; عَيْن=ʕayn; بَاء، بَ، بَطَّة=baaʔ | ba | baṭṭah; بًا، بٌ.=ban | bun`,
  shadda: `دُبّ=dubb; سُكَّر=sukkar; مُعَلِّم=muʕallim; يُحِبُّ=yuħibbu; جَافّ=jaaff; دُبٌّ=dubbun; حُبًّا=ħubban
    قُوَّة=quwwah; بُنِّيّ=bunniyy; سَيَّارَة=sayyaarah; عَدُوّ=ʕaduww; أَوَّل=ʔawwal; يَدَيَّ=yadayya; كَافَّة=kaaffah`,
  'taa marbuta': `تُفَّاحَة=tuffaaħah; تُفَّاحَةٌ=tuffaaħatun; تُفَّاحَةٌ.=tuffaaħah; تُفَّاحَةً.=tuffaaħah; حَيَاة=ħayaah
    مِرْآة=mirʔaah; فُرْشَاةُ أَسْنَان=furšaatu ʔasnaan; كُرَةُ الْقَدَم=kuratu lqadam; بِنْتٌ.=bint; الصَّلَاةَ.=ʔaṣṣalaah`,
  'the article': `الْقَمَر=ʔalqamar; الشَّمْس=ʔaššams; اللَّيْل=ʔallayl; الْأَحَد=ʔalʔaħad; الَّذِي=ʔallaðii
    الْآن=ʔalʔaan; الِاثْنَيْن=ʔaliθnayn; الثُّلَاثَاء=ʔaθθulaaθaaʔ; أَلْوَان=ʔalwaan`,
  'a joining alif behind a prefix': `بِالْقَلَمِ=bilqalami; وَالْقَمَر=walqamar; وَالشَّمْس=waššams; كَالْأَسَد=kalʔasad
    فَالْوَلَد=falwalad; لِلْبَيْتِ=lilbayti; لِلشَّمْسِ=liššamsi; وَبِالْقَلَمِ=wabilqalami; بِاسْمِ=bismi; وَاسْمُهُ=wasmuhu
    وَالَّتِي=wallatii; وَاتَّصَلَ=wattaṣala; وَالِاثْنَيْن=waliθnayn; وَالِد=waalid; فَاكِهَة=faakihah; كَاتِب=kaatib
    بَانْدَا=baandaa; كَانْغَر=kaanɣar`,
  'a joining alif between words': `اِثْنَان=ʔiθnaan; اُكْتُبْ=ʔuktub; فِي الْبَيْتِ=fi lbayti; عَلَى الشَّجَرَةِ=ʕala ššajarati
    ذُو الْقَعْدَة=ðu lqaʕdah; مَا اسْمُكَ=ma smuka; مِنَ الْبَيْتِ=mina lbayti; مِنْ الْبَيْتِ=mina lbayti
    رَبِيعٌ الْأَوَّل=rabiiʕuni lʔawwal; كَتَبَتْ الْبِنْتُ=katabati lbintu; كَتَبَتِ الْبِنْتُ=katabati lbintu
    عَلَيْكُمْ السَّلَام=ʕalaykumu ssalaam; جُمَادَى الْأُولَى=jumaada lʔuulaa; كَتَبُوا الدَّرْسَ=katabu ddarsa
    نَعَمْ، الْبَيْتُ هُنَا.=naʕam | ʔalbaytu hunaa; فِي بَيْتِي=fii baytii`,
  'sounds that are not written': `هَٰذَا=haaðaa; هَٰذِهِ=haaðihi; ذَٰلِكَ=ðaalika; لَٰكِنْ=laakin; هَٰؤُلَاءِ=haaʔulaaʔi
    اللَّه=ʔaɫɫaah; بِسْمِ اللَّهِ=bismi llaahi; الْحَمْدُ لِلَّهِ.=ʔalħamdu lillaah; وَاللَّهِ=waɫɫaahi; بِاللَّهِ=billaahi
    أُسَمِّي اللَّهَ.=ʔusammi llaah; رَسُولُ اللَّهِ=rasuulu ɫɫaahi; اللَّهُمَّ=ʔaɫɫaahumma; اللَّهَب=ʔallahab`,
  'letters that are not said': `كَتَبُوا=katabuu; مَشَوْا=mašaw; يَدْعُو=yadʕuu; عَمْرو=ʕamr; عَمْرٌو=ʕamrun; مِائَة=miʔah
    أُولَٰئِكَ=ʔulaaʔika; أُولَى=ʔuulaa; أَنَا=ʔanaa; أَنَا هُنَا=ʔana hunaa; وَأَنَا هُنَا=waʔana hunaa; مَنْ أَنَا؟=man ʔanaa`,
  'hamza and final alif': `رَأْس=raʔs; بِئْر=biʔr; سُؤَال=suʔaal; قِرَاءَة=qiraaʔah; لُؤْلُؤ=luʔluʔ; شَيْء=šayʔ; إِبْرَة=ʔibrah
    قُرْآن=qurʔaan; مُسْتَشْفَى=mustašfaa; عَصَا=ʕaṣaa`,
  tanween: `قَلَمٌ=qalamun; قَلَمٍ=qalamin; قَلَمًا=qalaman; فَتًى=fatan; مَاءً=maaʔan; شُكْرًا لَكَ=šukran laka`,
  'the pause': `قَلَمٌ.=qalam; قَلَمٍ،=qalam; شُكْرًا!=šukraa; فَتًى.=fataa; مَاءً.=maaʔaa; يَأْكُلُ=yaʔkulu; يَأْكُلُ.=yaʔkul
    أَيْنَ الْقِطُّ؟=ʔayna lqiṭṭ; مَنْ هُوَ؟=man huwa; لَنْ يَمْشِيَ.=lan yamšii; هَٰذَا كِتَابِي.=haaðaa kitaabii
    قَالَ: نَعَمْ.=qaal | naʕam; عَرَبِيٌّ.=ʕarabiyy; دَلْوٌ.=dalw; كَتَبُوا.=katabuu`,
};

describe.each(Object.entries(CASES))('%s', (_, table) => {
  it.each(rows(table))('%s is %s', (text, expected) => {
    expect(transcribe(text)).toBe(expected);
  });
});

it.each(
  rows(`كِتَاب=kitAAb; قَلَم=qAlam; كَتَبَ=kAtaba; مُعَلِّم=muʕAllim; تُفَّاحَة=tuffAAħah; مَدْرَسَة=mAdrasah; مِقَصّ=miqAṣṣ
    الْأَحَد=ʔalʔAħad; الْيَد=ʔalyAd; بِالْيَد=bilyAd; وَالِد=wAAlid; عَصَا=ʕAṣaa; اِسْم=ʔIsm; اِثْنَان=ʔiθnAAn
    الِاسْمُ=ʔalIsmu; الِاسْم=ʔalIsm; الِابْن=ʔalIbn; بِالِاسْمِ=bilIsmi; الِاثْنَيْن=ʔaliθnAyn`),
)('stresses %s as %s', (text, expected) => {
  expect(transcribe(text, true)).toBe(expected);
});

it('reads a shadda typed before its vowel', () => {
  expect(transcribe('س\u064Fك\u0651\u064Eر')).toBe('sukkar');
});

it('keeps the sign that closes each phrase', () => {
  expect(soundsOf('نَعَمْ، مَنْ هُنَا؟ أَنَا').map(({ close }) => close)).toEqual(['،', '؟', '']);
});

it('gives a word one stress, on a vowel', () => {
  const stressed = soundsOf('مُسْتَشْفَى')[0].words[0].filter(({ role }) => role === 'stressed');
  expect(stressed.map(({ sound }) => isVowel(sound))).toEqual([true]);
});

it.each(['كتب', 'مَكتَب', 'ب', 'بْ', '', '.', 'hello', 'قَلَم جَدِيد', '٣'])('refuses to guess at "%s"', (text) => {
  expect(() => soundsOf(text)).toThrow('Cannot say');
});
