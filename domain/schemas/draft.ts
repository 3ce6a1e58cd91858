import { z } from 'zod';
import { MAX_PHOTOS } from '../limits';
import { normalizeLine } from '../text/normalize';
import { latLngSchema } from './fields';
import { categorySchema, imageSchema, placeContentSchema } from './place';

/** A valid place with its photos. The URLs of a photo that is not uploaded yet are paths in the device's file store. */
export const placeSubmissionSchema = z.object({ content: placeContentSchema, photos: z.array(imageSchema).min(1) });
export type PlaceSubmission = z.output<typeof placeSubmissionSchema>;

/** The place form as typed, valid or not. */
export const draftValuesSchema = z.object({
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  photos: z.array(imageSchema),
  title: z.string(),
  category: categorySchema.nullable(),
  story: z.string(),
  moods: z.array(z.string()),
  /** Free tags, separated by commas or hash signs. */
  tagText: z.string(),
  city: z.string(),
  isNearCity: z.boolean(),
  area: z.string(),
  country: z.string(),
});
export type DraftValues = z.output<typeof draftValuesSchema>;

const TAG_SEPARATORS = /[,;#\n，、；،]/;

/** Converts the form to a submission. Issues are reported under the name of the form field. */
export const placeFormSchema = draftValuesSchema.transform((values, context): PlaceSubmission => {
  const addIssue = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  const position = latLngSchema.safeParse(values.position, { error: () => 'Choose where it is.' });
  const tags = [...values.moods, ...values.tagText.split(TAG_SEPARATORS).filter((tag) => normalizeLine(tag))];
  const details = placeContentSchema.omit({ lat: true, lng: true }).safeParse({ ...values, tags });

  if (position.error) addIssue('position', position.error.issues[0].message);
  if (values.photos.length === 0) addIssue('photos', 'Add at least one photo.');
  if (values.photos.length > MAX_PHOTOS) addIssue('photos', `Use at most ${MAX_PHOTOS} photos.`);
  for (const { path, message } of details.error?.issues ?? []) {
    addIssue(path[0] === 'tags' ? 'tagText' : String(path[0]), message);
  }
  if (!position.success || !details.success) return z.NEVER;
  return { content: { ...details.data, ...position.data }, photos: values.photos };
});
