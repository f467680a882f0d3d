/** Each canonical word with its plurals, translations and common misspellings. */
const SPELLINGS_BY_WORD = {
  sovereign: 'sovereigns sov sovs sterlina sterline sterl sovrana sovrane',
  marengo: 'marenghi marengos marenghino',
  napoleone: 'napoleon napoleoni napoleons',
  krugerrand: 'krugerrands kruger krugers krugerand kruggerand kruggerrand krugherand krugherrand',
  maple: 'maples mapleleaf acero',
  eagle: 'eagles aquila aquile',
  philharmonic: 'philharmonics philharmoniker filarmonica filarmoniche',
  buffalo: 'buffalos buffaloes bufalo bufali bisonte',
  kangaroo: 'kangaroos canguro canguri',
  britannia: 'britannias',
  panda: 'pandas',
  bar: 'bars ingot ingots lingotto lingotti lingottino lingottini placchetta placchette lamina barra',
  coin: 'coins moneta monete',
  jewel:
    'anello anelli ring rings fede bracciale bracciali braccialetto bracelet collana collane necklace ' +
    'catena catenina chain ciondolo pendente pendant orecchini earrings spilla brooch gemelli ' +
    'cufflinks orologio watch medaglia medaglie medaglietta medal medallion gettone montata montato ' +
    'mounted replica riproduzione copia falsa falso fake',
  set: 'serie trittico tubo tube',

  franc: 'francs franchi franco fr chf',
  lire: 'lira',
  dollar: 'dollars dollaro dollari',
  peso: 'pesos',
  ducat: 'ducats ducato ducati',
  corona: 'corone coronas kronen',
  florin: 'florins fiorini fiorino gulden guilder guilders',
  mark: 'marks marchi',
  rouble: 'roubles ruble rubles rubli rublo',
  pound: 'pounds',
  euro: 'euros',

  italy: 'italian italia italiano italiana italiani italiane',
  france: 'french francia francese francesi',
  belgium: 'belgian belgio belga belgi',
  switzerland: 'swiss svizzera svizzero svizzeri',
  austria: 'austrian austriaco austriaca austriaci austriache',
  germany: 'german germania tedesco tedeschi',
  netherlands: 'dutch olanda olandese olandesi',
  mexico: 'mexican messico messicano messicani',
  chile: 'chilean cile cileno cileni',
  usa: 'us american america americano americana americani americane',

  abroad:
    'turca turche turkish siria siriana egitto egiziana peru peruviana lombardo veneziano venezia ' +
    'finlandesi finland danesi svedesi canada canadesi canadian cuba cubani colombiani',

  1: 'one un uno una',
  2: 'two due',
  3: 'three tre',
  4: 'four quattro',
  5: 'five cinque',
  6: 'six sei',
  7: 'seven sette',
  8: 'eight otto',
  9: 'nine nove',
  10: 'ten dieci',
  20: 'twenty venti',
  40: 'forty quaranta',
  50: 'fifty cinquanta',
  100: 'hundred cento',
  '1/2': 'half mezza mezzo mezze mezzi',
  '1/4': 'quarter quarto quarti',
  '1/10': 'tenth decimo decimi',
  '1/20': 'twentieth ventesimo',
  '2/1': 'double doppia doppio doppie doppi',
  '5/1': 'quintuple quintupla',
  n: 'nr no num numero serial seriale lotto lot',
  x: 'pz pezzi pcs',
  g: 'gr grammo grammi gram grams gramme grammes',
  oz: 'ozt oncia once ounce ounces',
  kg: 'kilo chilo chili kilogram kilograms chilogrammo chilogrammi',
};

const WORDS_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, word]),
  ),
);

const STOP_WORDS = new Set(
  'oro gold d di da del dal su of an the th to before troy leaf foglia'.split(' '),
);

export const DENOMINATIONS = new Set(
  'franc lire dollar peso ducat corona florin mark rouble pound euro rand yuan condores'.split(' '),
);

/** 'abroad' stands for any country that has no preset. */
export const COUNTRIES =
  'italy france belgium switzerland austria germany netherlands mexico chile usa abroad'.split(' ');

export const COUNTABLE_WORDS = new Set(
  (
    'sovereign marengo napoleone vreneli krugerrand maple eagle philharmonic buffalo kangaroo ' +
    'britannia panda bar coin 1/2'
  ).split(' '),
);

const TOKEN_PATTERN = /[a-z]+|\d+\/\d+|\B\.\d+|\d+(?:[.,]\d+)?/g;

/** Splits normalized text into numbers and canonical words. */
export function tokenizeName(text) {
  const tokens = (spellOutFaceValues(text).match(TOKEN_PATTERN) ?? []).filter(
    (token) => !STOP_WORDS.has(token),
  );
  return tokens.map((token) => WORDS_BY_SPELLING.get(token) ?? token);
}

// A "double eagle" and a "half eagle" are face values, not sizes of the American Eagle.
const FACE_VALUE_REPLACEMENTS = [
  [/\$ ?(\d{1,3}(?:[.,]\d+)?)\b|(\d+) ?\$/, '$1$2 dollar'],
  [/£ ?(\d+)/, '$1 pound'],
  [/(marengh?[oi] da \d+|vreneli (da )?[12]0)$/, '$1 franc'],
  [/^(\d+) ?l\b|^l\.? ?(\d+)/, '$1$2 lire'],
  [/double eagles?|doppia aquila/, '20 dollar usa'],
  [/half eagles?/, '5 dollar usa'],
  [/quarter eagles?/, '2.5 dollar usa'],
];

function spellOutFaceValues(text) {
  return FACE_VALUE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
