/** Each row is a word and its abbreviations. A truncation such as `boul` matches as a prefix without one. */
const ABBREVIATIONS = [
  'allee all',
  'avenida av avda',
  'avenue av ave',
  'boulevard bd bld blvd bvd',
  'bulevar bv bvar br',
  'burgemeester burg',
  'calle c cl',
  'chemin ch che',
  'circle cir',
  'commandant cdt',
  'court ct',
  'docteur dr',
  'doctor dr',
  'doktor dr',
  'drive dr',
  'east e',
  'faubourg fbg fg',
  'fort ft',
  'general gal gen gral',
  'grand gd',
  'grande gde',
  'highway hwy',
  'impasse imp',
  'lane ln',
  'marechal mal',
  'mont mt',
  'mount mt',
  'north n',
  'northeast ne',
  'northwest nw',
  'parkway pkwy',
  'passage pas psg',
  'place pl',
  'plaza pza',
  'porte pte',
  'president pdt',
  'road rd',
  'route rte',
  'rue r',
  'saint st',
  'sainte ste st',
  'sankt st',
  'santa sta',
  'sint st',
  'south s',
  'southeast se',
  'southwest sw',
  'square sq',
  'straat str',
  'strasse str',
  'street st',
  'terrace ter',
  'van v',
  'west w',
].map((row) => row.split(' '));

const STOP_WORDS = new Set(
  'a al am an au aux d da de del den der des di do du el en et het im l la las le les los of sur the van'.split(
    ' ',
  ),
);

const NUMBER_SUFFIX_WORDS = ['bis', 'ter', 'quater', 'quinquies'];

const synonymsByWord = new Map();

function addSynonym(word, synonym) {
  synonymsByWord.set(word, [...(synonymsByWord.get(word) ?? []), synonym]);
}

for (const [word, ...abbreviations] of ABBREVIATIONS) {
  for (const abbreviation of abbreviations) {
    addSynonym(word, abbreviation);
    addSynonym(abbreviation, word);
  }
}

/** Both directions, because address files abbreviate too. */
export function getSynonyms(word) {
  return synonymsByWord.get(word) ?? [];
}

/** An article or a preposition, which users often omit or get wrong. */
export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

export function isNumberSuffixWord(word) {
  return NUMBER_SUFFIX_WORDS.includes(word);
}
