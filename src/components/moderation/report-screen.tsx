import { useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { REPORT_REASON_LABELS } from '@/lib/labels';
import { goBack } from '@/lib/navigation';
import { showSuccess } from '@/lib/toast';
import { reportTarget } from '@/store/actions/places';
import { TEXT_LIMITS } from '@domain/limits';
import { REPORT_REASONS, reportContentSchema, targetSchema } from '@domain/schemas/moderation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NotFoundScreen } from '../root/not-found-screen';
import { Field } from '../ui/field';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SubmitButton } from '../ui/submit-button';
import { TextField } from '../ui/text-field';
import { useDiscardGuard } from '../ui/use-discard-guard';

const TITLES = { place: 'Report this place', user: 'Report this person', note: 'Report this note' };

export function ReportScreen(): ReactNode {
  const scope = useScope();
  const target = targetSchema.safeParse(useLocalSearchParams()).data;
  const form = useForm({ resolver: zodResolver(reportContentSchema), defaultValues: { note: '' }, mode: 'onChange' });
  const {
    field: { value: selectedReason, onChange: selectReason },
    fieldState: { error: reasonError },
  } = useController({ control: form.control, name: 'reason' });
  useDiscardGuard(form.control);
  const submit = useSubmit(form, (content) => {
    if (!target) return;
    reportTarget(scope, target, content);
    showSuccess('Thank you. A moderator will take a look.');
    goBack();
  });

  if (!target) return <NotFoundScreen />;
  return (
    <Screen title={TITLES[target.targetType]}>
      <ScrollContent>
        <Field label="What is wrong?" error={reasonError?.message}>
          <RowGroup>
            {REPORT_REASONS.map((reason) => (
              <Row
                key={reason}
                role="radio"
                title={REPORT_REASON_LABELS[reason]}
                isChecked={reason === selectedReason}
                onPress={() => selectReason(reason)}
              />
            ))}
          </RowGroup>
        </Field>
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          hint="Only moderators see your report."
          limit={TEXT_LIMITS.reportNote}
          multiline
        />
        <SubmitButton control={form.control} label="Send report" onPress={submit} />
      </ScrollContent>
    </Screen>
  );
}
