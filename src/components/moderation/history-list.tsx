import { ACTION_RESULT_LABELS, MODERATION_LOG_KEY, useModerationAction } from '@/hooks/use-moderation';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useScope } from '@/hooks/use-scope';
import { formatTimeAgo, joinDetails } from '@/lib/format';
import { fetchModerationLog } from '@/services/api/moderation';
import type { ModerationAction, ModerationLogEntry } from '@domain/schemas/moderation';
import { capitalize, uniqBy } from 'lodash-es';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Row } from '../ui/row';

const INVERSE_ACTIONS: Partial<Record<ModerationAction, ModerationAction>> = { hide: 'restore', ban: 'unban' };

function appliesToOwner({ action }: ModerationLogEntry): boolean {
  return action === 'ban' || action === 'unban';
}

function HistoryRow({ entry, isLatest }: { entry: ModerationLogEntry; isLatest: boolean }): ReactNode {
  const { runAction, isRunning } = useModerationAction(entry);
  const inverseAction = isLatest && INVERSE_ACTIONS[entry.action];
  return (
    <Card testID="history-entry">
      <Row
        title={`${ACTION_RESULT_LABELS[entry.action]}: ${appliesToOwner(entry) ? `@${entry.ownerHandle}` : entry.title}`}
        description={joinDetails([
          entry.moderatorHandle ? `By @${entry.moderatorHandle}` : 'By a former moderator',
          formatTimeAgo(entry.createdAt),
        ])}
        trailing={
          inverseAction && (
            <Button
              isCompact
              variant="secondary"
              label={capitalize(inverseAction)}
              isBusy={isRunning}
              onPress={() => runAction(inverseAction)}
            />
          )
        }
      />
    </Card>
  );
}

export function HistoryList(): ReactNode {
  const { firebase } = useScope().services;
  const log = usePagedQuery({ key: [MODERATION_LOG_KEY], fetchFirstPage: () => fetchModerationLog(firebase) });
  const decisions = log.items.filter((entry) => entry.action !== 'dismiss');
  const latestDecisions = uniqBy(decisions, (entry) =>
    appliesToOwner(entry) ? entry.ownerId : `${entry.targetType}/${entry.targetId}`,
  );
  return (
    <List
      source={log}
      renderItem={(entry) => <HistoryRow key={entry.id} entry={entry} isLatest={latestDecisions.includes(entry)} />}
      empty={
        <EmptyState
          icon="clock"
          title="No decisions yet"
          message="What moderators hide, dismiss and ban is listed here."
        />
      }
    />
  );
}
