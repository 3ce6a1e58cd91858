import { useModerationCases } from '@/hooks/use-moderation';
import { useOwnUser } from '@/hooks/use-scope';
import { View } from '@tamagui/core';
import { type ReactNode, useState } from 'react';
import { UnavailableScreen } from '../root/not-found-screen';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { CaseCard } from './case-card';
import { FeedbackList } from './feedback-list';
import { HistoryList } from './history-list';

const VIEW_LABELS = { queue: 'Queue', history: 'History', feedback: 'Feedback' };

function CaseList(): ReactNode {
  const cases = useModerationCases();
  return (
    <List
      source={cases}
      renderItem={(moderationCase) => <CaseCard key={moderationCase.id} moderationCase={moderationCase} />}
      empty={<EmptyState icon="circle-check" title="All clear" message="New reports appear here as they come in." />}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const isModerator = useOwnUser()?.role === 'moderator';
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('queue');
  if (!isModerator)
    return (
      <UnavailableScreen
        icon="shield"
        title="For moderators only"
        message="To flag something, open it and choose Report."
      />
    );
  return (
    <Screen title="Moderation">
      <View px="$md" pb="$xs">
        <SegmentedControl labels={VIEW_LABELS} value={view} onChange={setView} />
      </View>
      {view === 'queue' && <CaseList />}
      {view === 'history' && <HistoryList />}
      {view === 'feedback' && <FeedbackList />}
    </Screen>
  );
}
