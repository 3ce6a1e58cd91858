import { useScope } from '@/hooks/use-scope';
import { EMPTY_DRAFT_VALUES } from '@domain/drafts';
import { maxBy } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { PlaceFormScreen } from './place-form-screen';

/** Continues the latest unfinished new place, if there is one. */
export function AddPlaceScreen(): ReactNode {
  const { drafts, createId } = useScope();
  const [newSeed] = useState(() => ({ id: createId(), isNew: true, values: EMPTY_DRAFT_VALUES }));
  const [resumedDraft, setResumedDraft] = useState(() =>
    maxBy(
      drafts.list().filter((draft) => draft.isNew),
      'updatedAt',
    ),
  );
  const seed = resumedDraft ?? newSeed;
  return (
    <PlaceFormScreen
      key={seed.id}
      seed={seed}
      notice={
        resumedDraft && (
          <Notice message="Here is the draft you were working on.">
            <Button
              isCompact
              self="flex-start"
              label="Keep it and start another"
              onPress={() => setResumedDraft(undefined)}
            />
          </Notice>
        )
      }
    />
  );
}
