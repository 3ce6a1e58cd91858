import { useOwnRecord } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { goBack } from '@/lib/navigation';
import { showInfo, showSuccess } from '@/lib/toast';
import { setVisit } from '@/store/actions/places';
import { TEXT_LIMITS } from '@domain/limits';
import type { Place } from '@domain/schemas/place';
import { type Verdict, visitContentSchema } from '@domain/schemas/visit';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../ui/button';
import { Row, RowGroup, type RowProps } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { TextField } from '../ui/text-field';
import { useDiscardGuard } from '../ui/use-discard-guard';

const CHOICES: (RowProps & { verdict: Verdict | null })[] = [
  { verdict: null, icon: 'lock', title: 'Keep it private', description: 'Only you see that you were here' },
  {
    verdict: 'still_there',
    icon: 'badge-check',
    title: 'Share: still there',
    description: 'Shows your name, your note and the month',
  },
  {
    verdict: 'gone',
    icon: 'map-pin-off',
    title: 'Share: it’s gone',
    description: 'Warns others, with your name, note and the month',
  },
];

export function VisitScreen({ place }: { place: Place }): ReactNode {
  const scope = useScope();
  const visit = useOwnRecord(scope.visits, place.id);
  const form = useForm({
    resolver: zodResolver(visitContentSchema),
    defaultValues: { verdict: visit?.verdict ?? null, note: visit?.note ?? '' },
    mode: 'onChange',
  });
  const { value: selectedVerdict, onChange: selectVerdict } = useController({
    control: form.control,
    name: 'verdict',
  }).field;
  useDiscardGuard(form.control);
  const submit = useSubmit(form, (content) => {
    setVisit(scope, place, content);
    showSuccess(content.verdict ? 'Thanks for telling others' : 'Marked as visited');
    goBack();
  });

  function removeVisit(): void {
    if (!visit) return;
    setVisit(scope, place, null);
    showInfo('Visit removed', { label: 'Undo', onPress: () => setVisit(scope, place, visit) });
    goBack();
  }

  return (
    <Screen title="Been here">
      <ScrollContent>
        <RowGroup title={place.title}>
          {CHOICES.map(({ verdict, ...row }) => (
            <Row
              key={row.title}
              {...row}
              role="radio"
              isChecked={verdict === selectedVerdict}
              onPress={() => selectVerdict(verdict)}
            />
          ))}
        </RowGroup>
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="What should the next visitor know?"
          limit={TEXT_LIMITS.visitNote}
          multiline
        />
        <Button label="Save visit" onPress={submit} />
        {visit && <Button variant="danger" label="Remove visit" onPress={removeVisit} />}
      </ScrollContent>
    </Screen>
  );
}
