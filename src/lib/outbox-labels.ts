import type { Operation } from '@/services/outbox/operation';

/** Describes `operation` as an imperative, such as "Save “The old mill”". */
export function describeOperation({ operation, subject }: { operation: Operation; subject: string }): string {
  switch (operation.kind) {
    case 'place':
      return `${operation.isNew ? 'Publish' : 'Update'} “${subject}”`;
    case 'placeDeletion':
      return `Delete “${subject}”`;
    case 'collections':
      return `${operation.record ? 'Save' : 'Delete'} the collection “${subject}”`;
    case 'savedPlaces':
      return `${operation.record ? 'Save' : 'Unsave'} “${subject}”`;
    case 'savedPlaceOrder':
      return `Move “${subject}” in its collection`;
    case 'follows':
      return `${operation.record ? 'Follow' : 'Unfollow'} ${subject}`;
    case 'blocks':
      return `${operation.record ? 'Block' : 'Unblock'} ${subject}`;
    case 'visits':
      return `${operation.record ? 'Save' : 'Remove'} your visit to “${subject}”`;
    case 'readMarks':
      return 'Mark your activity as read';
    case 'report':
      return `Report a ${subject}`;
  }
}
