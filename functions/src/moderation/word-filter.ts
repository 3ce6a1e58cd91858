import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

const ENDS_INSIDE_WORD = /\p{L}$/u;
const STARTS_WITH_WORD_END = /^(s|es|ed|er|ers|ing|ty)?(?!\p{L})/iu;

/** Only whole words and their inflections match, so names such as Scunthorpe and Penistone do not. */
export function containsSuspectWord(text: string): boolean {
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    return !ENDS_INSIDE_WORD.test(text.slice(0, startIndex)) && STARTS_WITH_WORD_END.test(text.slice(endIndex + 1));
  });
}
