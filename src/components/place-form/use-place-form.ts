import { useScope } from '@/hooks/use-scope';
import { describePosition } from '@/services/towns';
import type { Draft } from '@/store/account/drafts';
import type { LatLng } from '@domain/geo/point';
import { type DraftValues, placeFormSchema, type PlaceSubmission } from '@domain/schemas/draft';
import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep, isEqual, round } from 'lodash-es';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type PlaceForm = UseFormReturn<DraftValues, unknown, PlaceSubmission>;
export type DraftSeed = Pick<Draft, 'id' | 'isNew' | 'values'>;

/** About 11 cm. */
const COORDINATE_DECIMALS = 6;
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** A place form that is stored as a draft on every change. */
export function usePlaceForm({ id, isNew, values }: DraftSeed): PlaceForm {
  const { drafts } = useScope();
  const form = useForm({ resolver: zodResolver(placeFormSchema), defaultValues: values, mode: 'onChange' });
  const { subscribe, getValues } = form;

  useEffect(() => {
    let storedValues = cloneDeep(getValues());
    return subscribe({
      formState: { values: true },
      callback(state) {
        if (isEqual(state.values, storedValues)) return;
        storedValues = cloneDeep(state.values);
        drafts.saveDraft({ id, isNew, values: storedValues });
      },
    });
  }, [drafts, subscribe, getValues, id, isNew]);

  return form;
}

/** Sets the position and fills in its town, area and country. */
export function setFormPosition(form: PlaceForm, { lat, lng }: LatLng): void {
  const position = { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
  const { city, isNearCity, area, country } = describePosition(position);
  form.setValue('city', city, AS_USER_EDIT);
  form.setValue('isNearCity', isNearCity);
  form.setValue('area', area);
  form.setValue('country', country);
  form.setValue('position', position, AS_USER_EDIT);
}

export function setFormPhotos(form: PlaceForm, photos: DraftValues['photos']): void {
  form.setValue('photos', photos, AS_USER_EDIT);
}
