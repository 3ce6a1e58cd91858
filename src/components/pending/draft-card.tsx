import { useScope } from '@/hooks/use-scope';
import { TEXT_LIMITS } from '@domain/limits';
import type { DraftValues } from '@domain/schemas/draft';
import { XStack, YStack } from '@tamagui/stacks';
import { truncate } from 'lodash-es';
import type { ReactNode } from 'react';
import { PlacePhoto } from '../place/place-photo';
import { openPlaceEditor } from '../place-form/open-place-editor';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { showMenu } from '../ui/menu';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';

interface DraftCardProps {
  placeId: string;
  values: Pick<DraftValues, 'title' | 'category' | 'photos'>;
  status: string;
  failureMessage: string | null;
  progress?: ReactNode;
  onRetry: (() => void) | null;
}

/** A place that is not on the server yet: a draft, or a submission in the outbox. */
export function DraftCard({ placeId, values, status, failureMessage, progress, onRetry }: DraftCardProps): ReactNode {
  const scope = useScope();
  const title = truncate(values.title.trim(), { length: TEXT_LIMITS.title.max }) || 'Untitled place';

  function discardDraft(): void {
    scope.drafts.withdrawSubmission(placeId);
    scope.drafts.discardDraft(placeId);
  }

  function confirmDiscard(): void {
    showMenu({
      title: `Discard “${title}”?`,
      message: 'What you typed and its photos are removed from this phone.',
      actions: [{ title: 'Discard draft', icon: 'trash', isDestructive: true, onSelect: discardDraft }],
    });
  }

  return (
    <Card>
      <Row
        leading={
          <PlacePhoto
            source={values.photos.at(0)?.thumbnailUrl}
            category={values.category}
            width="$touch"
            height="$touch"
            rounded="$sm"
          />
        }
        title={title}
        description={status}
      />
      <YStack px="$lg" pb="$md" gap="$md">
        {progress}
        <Notice tone="warning" message={failureMessage} />
        <XStack gap="$sm" flexWrap="wrap">
          {onRetry && <Button isCompact grow={1} label="Retry" onPress={onRetry} />}
          <Button isCompact grow={1} variant="secondary" label="Edit" onPress={() => openPlaceEditor(scope, placeId)} />
          <Button isCompact grow={1} variant="neutral" label="Discard" onPress={confirmDiscard} />
        </XStack>
      </YStack>
    </Card>
  );
}
