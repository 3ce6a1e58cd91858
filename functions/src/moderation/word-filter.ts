import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Capitalized, these words are names far more often than abuse: Offa's Dyke, Río Negro, Moby Dick, Åbo. */
const NAME_WORDS = /(?<!\p{L})(Dyke|Negros?|Dick|[AÅ]bo|Kanal)(?!\p{L})/gu;
/** The matcher reads digits as letters, which would make words of bus 455 and the A55. */
const NUMBERS = /(?<![\p{L}\d])\p{Lu}?\d+(?![\p{L}\d])/gu;
/** An apostrophe continues a word, as in "P'tit". */
const ENDS_INSIDE_WORD = /\p{L}['’]?$/u;
const STARTS_WITH_WORD_END = /^(s|es|ed|er|ers|ing|ty|hole|holes|head|heads)?(?!\p{L})/iu;

/** Only whole words and their inflections match, so names such as Scunthorpe and Penistone do not. */
export function containsSuspectWord(authoredText: string): boolean {
  const text = authoredText.replace(NAME_WORDS, '').replace(NUMBERS, '');
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    return !ENDS_INSIDE_WORD.test(text.slice(0, startIndex)) && STARTS_WITH_WORD_END.test(text.slice(endIndex + 1));
  });
}
