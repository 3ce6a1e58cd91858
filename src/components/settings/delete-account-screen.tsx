import { useScope } from '@/hooks/use-scope';
import { describeFailure } from '@/lib/failure-messages';
import { showInfo } from '@/lib/toast';
import { deleteAccount } from '@/store/actions/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { showMenu } from '../ui/menu';
import { Notice } from '../ui/notice';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { Text } from '../ui/text';

export function DeleteAccountScreen(): ReactNode {
  const scope = useScope();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(scope),
    onSuccess: () => showInfo('Your account is being deleted.'),
  });

  function confirmDeletion(): void {
    showMenu({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      actions: [{ title: 'Yes, delete everything', icon: 'trash', isDestructive: true, onSelect: deletion.mutate }],
    });
  }

  return (
    <Screen title="Delete account">
      <ScrollContent>
        <Text variant="story">
          You are signed out, and your profile and places are hidden at once. Everything is erased within 30 days.
        </Text>
        <RowGroup title="What goes">
          <Row icon="user" title="Your profile" description="Sign-in, handle, reputation, followers and follows" />
          <Row icon="map-pin" title="Your places and photos" description="Also from other people’s collections" />
          <Row icon="bookmark" title="What you kept" description="Collections, visits, notes, reports and feedback" />
          <Row icon="hard-drive" title="What is on this phone" description="Drafts, unsent changes and offline areas" />
        </RowGroup>
        <Text variant="muted">To keep a copy, first choose Download my data in Settings.</Text>
        <Notice tone="error" message={deletion.error && describeFailure(deletion.error)} />
        <Button variant="danger" label="Delete my account" isBusy={deletion.isPending} onPress={confirmDeletion} />
      </ScrollContent>
    </Screen>
  );
}
