import { buildQueryTerms } from '@domain/search/terms';
import { and, or, type QueryCompositeFilterConstraint, where } from 'firebase/firestore';

/** Terms hold only letters and digits, so they are safe inside a field path. */
export function createSearchFilter(text: string): QueryCompositeFilterConstraint {
  const alternatives = buildQueryTerms(text).map((terms) =>
    terms.map((term) => where(`searchTerms.${term}`, '==', true)),
  );
  return or(...alternatives.map((filters) => and(...filters)));
}
