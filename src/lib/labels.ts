import type { ReportReason } from '@domain/schemas/moderation';
import type { Category } from '@domain/schemas/place';
import type { Verdict, VisitSummary } from '@domain/schemas/visit';
import { formatMonth } from './format';

export const CATEGORY_LABELS: Record<Category, string> = {
  nature: 'Nature',
  cafe_bar: 'Cafés & bars',
  stay: 'Stays',
  story_spot: 'Stories',
  corner: 'Corners',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong_location: 'Wrong location',
  private_property: 'Private property',
  unsafe: 'Unsafe',
  spam: 'Spam',
  offensive: 'Offensive',
  other: 'Something else',
};

export const FOLLOWED_LABEL = 'From someone you follow';

export const VERDICT_LABELS: Record<Verdict, string> = { still_there: 'Still there', gone: 'Gone' };

export function describeVisitSummary({ verdict, month }: VisitSummary): string {
  return `${verdict === 'gone' ? 'Reported gone' : 'Confirmed'} in ${formatMonth(month)}`;
}
