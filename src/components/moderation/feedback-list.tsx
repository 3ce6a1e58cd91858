import { usePagedQuery } from '@/hooks/use-paged-query';
import { useScope } from '@/hooks/use-scope';
import { useUser } from '@/hooks/use-user';
import { formatTimeAgo, joinDetails } from '@/lib/format';
import { fetchFeedback } from '@/services/api/moderation';
import type { Feedback } from '@domain/schemas/feedback';
import type { ReactNode } from 'react';
import { Screenshot } from '../settings/screenshot';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Text } from '../ui/text';

function FeedbackCard({ feedback }: { feedback: Feedback }): ReactNode {
  const sender = useUser(feedback.userId ?? '').value;
  const senderLabel = feedback.userId ? sender && `@${sender.handle}` : 'Guest';
  return (
    <Card p="$lg" gap="$sm">
      <Text variant="caption">
        {joinDetails([senderLabel, `Version ${feedback.appVersion}`, formatTimeAgo(feedback.createdAt)])}
      </Text>
      <Text>{feedback.text}</Text>
      {feedback.screenshotUrl && <Screenshot source={feedback.screenshotUrl} />}
    </Card>
  );
}

export function FeedbackList(): ReactNode {
  const { firebase } = useScope().services;
  const feedback = usePagedQuery({ key: ['feedback'], fetchFirstPage: () => fetchFeedback(firebase) });
  return (
    <List
      source={feedback}
      renderItem={(item) => <FeedbackCard feedback={item} />}
      empty={
        <EmptyState icon="message-square" title="No feedback yet" message="Messages sent from Settings appear here." />
      }
    />
  );
}
