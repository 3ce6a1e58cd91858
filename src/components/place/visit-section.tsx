import { useAccountAction } from '@/hooks/use-account-action';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useOwnRecord } from '@/hooks/use-records';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { formatMonth, joinDetails } from '@/lib/format';
import { describeVisitSummary, VERDICT_LABELS } from '@/lib/labels';
import { getReportPath, openProfile } from '@/lib/navigation';
import { fetchNotes } from '@/services/api/places';
import { joinIds } from '@domain/documents';
import type { Place } from '@domain/schemas/place';
import { type Note, noteSchema } from '@domain/schemas/visit';
import { XStack, YStack } from '@tamagui/stacks';
import { groupBy } from 'lodash-es';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { showMenu } from '../ui/menu';
import { Notice } from '../ui/notice';
import { SectionTitle } from '../ui/row';
import { Text } from '../ui/text';

function NoteCard({ heading, text, children }: { heading: string; text: string; children?: ReactNode }): ReactNode {
  return (
    <Card flexDirection="row" items="flex-start">
      <YStack flex={1} p="$md" gap="$xxs">
        <Text variant="caption">{heading}</Text>
        {text ? <Text>{text}</Text> : null}
      </YStack>
      {children}
    </Card>
  );
}

function SharedNote({ note, placeId }: { note: Note; placeId: string }): ReactNode {
  const runAccountAction = useAccountAction();
  const { displayName, handle } = note.author;
  const reportPath = getReportPath({ targetType: 'note', targetId: joinIds(note.authorId, placeId) });

  function showNoteMenu(): void {
    showMenu({
      title: `Note by ${displayName}`,
      actions: [
        { title: 'See profile', icon: 'user', onSelect: () => openProfile(handle) },
        {
          title: 'Report note',
          icon: 'flag',
          onSelect: () => runAccountAction({ kind: 'navigate', path: reportPath }),
        },
      ],
    });
  }

  return (
    <NoteCard heading={joinDetails([displayName, VERDICT_LABELS[note.verdict]])} text={note.note}>
      <IconButton icon="ellipsis" iconColor="colorMuted" label={`Note by ${displayName}`} onPress={showNoteMenu} />
    </NoteCard>
  );
}

export function VisitSection({ place }: { place: Place }): ReactNode {
  const { services, visits, userId } = useScope();
  const runAccountAction = useAccountAction();
  const ownVisit = useOwnRecord(visits, place.id);
  const blockedIds = useBlockedIds();
  const { visitSummary } = place;
  const isConfirmed = visitSummary?.verdict === 'still_there';
  const notes = usePagedQuery({
    key: ['notes', place.id, visitSummary],
    fetchFirstPage: () => fetchNotes(services.firebase, place.id),
    cacheSchema: noteSchema,
    isVisible: (note) => note.authorId !== userId && !blockedIds.has(note.authorId),
    isEnabled: visitSummary !== null,
  });

  return (
    <YStack gap="$sm">
      {visitSummary?.verdict === 'gone' && (
        <Notice
          tone="warning"
          message={`${describeVisitSummary(visitSummary)}. The latest visitor couldn’t find it, so check before you go.`}
        />
      )}
      <XStack items="center" gap="$sm">
        {isConfirmed && <Icon name="badge-check" color="success" />}
        <Text variant="label" color={isConfirmed ? '$success' : '$colorMuted'} flex={1}>
          {isConfirmed ? describeVisitSummary(visitSummary) : 'Is it still there?'}
        </Text>
        <Button
          isCompact
          variant="plain"
          px="$xs"
          label={ownVisit ? 'Edit your visit' : 'Been here?'}
          onPress={() => runAccountAction({ kind: 'navigate', path: `/place/${place.id}/visit` })}
        />
      </XStack>
      {ownVisit && (
        <NoteCard
          heading={joinDetails(['Your visit', ownVisit.verdict ? VERDICT_LABELS[ownVisit.verdict] : 'Private'])}
          text={ownVisit.note}
        />
      )}
      {Object.entries(groupBy(notes.items, 'month')).map(([month, monthNotes]) => (
        <YStack key={month} gap="$sm">
          <SectionTitle>{formatMonth(month)}</SectionTitle>
          {monthNotes.map((note) => (
            <SharedNote key={note.id} note={note} placeId={place.id} />
          ))}
        </YStack>
      ))}
      {notes.error && notes.items.length === 0 && (
        <Button variant="plain" label="Notes didn’t load. Retry" onPress={notes.retry} />
      )}
      {notes.hasMore && (
        <Button
          variant="plain"
          label="Earlier notes"
          isBusy={notes.isLoading}
          onPress={notes.error ? notes.retry : notes.loadMore}
        />
      )}
    </YStack>
  );
}
