import { useModerationAction } from '@/hooks/use-moderation';
import { formatCount, formatTimeAgo, joinDetails } from '@/lib/format';
import { REPORT_REASON_LABELS } from '@/lib/labels';
import { openPlace, openProfile } from '@/lib/navigation';
import type { ModerationCase } from '@domain/schemas/moderation';
import { XStack, YStack } from '@tamagui/stacks';
import { capitalize } from 'lodash-es';
import type { ReactNode } from 'react';
import { PlacePhoto } from '../place/place-photo';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { showMenu } from '../ui/menu';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { targetType, targetId, ownerHandle, title, text, imageUrl, reports, reportCount } = moderationCase;
  const { runAction, isRunning } = useModerationAction(moderationCase);
  const summary = joinDetails([
    moderationCase.isAutoHidden && 'Hidden automatically',
    reportCount > 0 && formatCount(reportCount, 'report'),
    moderationCase.isFlaggedByFilter && 'Caught by the word filter',
  ]);

  function confirmBan(): void {
    showMenu({
      title: `Ban @${ownerHandle}?`,
      message: 'They can no longer post, and all their places and notes are hidden. You can unban them from History.',
      actions: [{ title: 'Ban this person', icon: 'ban', isDestructive: true, onSelect: () => runAction('ban') }],
    });
  }

  return (
    <Card testID="moderation-case">
      <Row
        role="link"
        leading={
          imageUrl && (
            <PlacePhoto source={imageUrl} category={null} width="$settingRow" height="$settingRow" rounded="$sm" />
          )
        }
        title={title}
        description={joinDetails([capitalize(targetType), `@${ownerHandle}`, formatTimeAgo(moderationCase.updatedAt)])}
        onPress={() => (targetType === 'place' ? openPlace(targetId) : openProfile(ownerHandle))}
      />
      <YStack px="$lg" pb="$lg" gap="$md">
        {text ? <Text>{text}</Text> : null}
        <Notice tone={moderationCase.isAutoHidden ? 'warning' : 'info'} message={summary}>
          {reports.map(({ reason, note }, index) => (
            <Text key={index}>
              <Text variant="label">{REPORT_REASON_LABELS[reason]}</Text>
              {note && `: ${note}`}
            </Text>
          ))}
        </Notice>
        <XStack gap="$sm" flexWrap="wrap">
          <Button
            isCompact
            grow={1}
            variant="neutral"
            label="Dismiss"
            disabled={isRunning}
            onPress={() => runAction('dismiss')}
          />
          <Button
            isCompact
            grow={1}
            variant="secondary"
            label="Hide"
            disabled={isRunning}
            onPress={() => runAction('hide')}
          />
          <Button isCompact grow={1} variant="danger" label="Ban" disabled={isRunning} onPress={confirmBan} />
        </XStack>
      </YStack>
    </Card>
  );
}
