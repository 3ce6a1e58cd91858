import { formatCoordinates, formatTown } from '@/lib/format';
import { XStack } from '@tamagui/stacks';
import { upperFirst } from 'lodash-es';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useLocate } from '../map/use-locate';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Field } from '../ui/field';
import { Row } from '../ui/row';
import { TextField } from '../ui/text-field';
import { type PlaceForm, setFormPosition } from './use-place-form';

export function LocationField({ form, onOpenPinPicker }: { form: PlaceForm; onOpenPinPicker(): void }): ReactNode {
  const { control } = form;
  const [position, city, isNearCity] = useWatch({ control, name: ['position', 'city', 'isNearCity'] });
  const { errors } = useFormState({ control, name: 'position' });
  const { locate, isLocating } = useLocate((located) => setFormPosition(form, located));
  return (
    <>
      <Field label="Location" error={errors.position?.message}>
        {position && (
          <Card mb="$xs">
            <Row
              icon="map-pin"
              title={upperFirst(formatTown({ city, isNearCity })) || 'Pinned'}
              description={formatCoordinates(position)}
            />
          </Card>
        )}
        <XStack gap="$sm" flexWrap="wrap">
          <Button
            grow={1}
            isCompact
            variant="secondary"
            icon="map-pin"
            label={position ? 'Move pin' : 'Drop a pin'}
            onPress={onOpenPinPicker}
          />
          <Button
            grow={1}
            isCompact
            variant="secondary"
            icon="locate-fixed"
            label="I’m here now"
            isBusy={isLocating}
            onPress={locate}
          />
        </XStack>
      </Field>
      {position && (
        <TextField
          control={control}
          name="city"
          label="Town"
          hint="Correct it if locals call it something else."
          onChangeText={() => form.setValue('isNearCity', false)}
        />
      )}
    </>
  );
}
