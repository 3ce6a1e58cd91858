import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { showMenu } from './menu';

/** Asks before the screen is left with unsaved changes, in its form or in `hasOtherChanges`. */
export function useDiscardGuard<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  hasOtherChanges = false,
): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({ control });
  const isSaved = isSubmitting || (isSubmitSuccessful && !errors.root);
  usePreventRemove((isDirty || hasOtherChanges) && !isSaved, ({ data }) =>
    showMenu({
      title: 'Leave without saving?',
      actions: [
        {
          title: 'Discard changes',
          icon: 'trash',
          isDestructive: true,
          onSelect: () => navigation.dispatch(data.action),
        },
      ],
    }),
  );
}
