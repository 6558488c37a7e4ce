import {z} from 'zod';

import {editionSchema, idSchema, storableTextSchema} from './common';
import {spotSchema} from './routeRequest';

export const ENTER_A_CONTACT = 'Enter an e-mail address or a phone number';

/** The code of the refusal to delete an account a second time. */
export const ACCOUNT_DELETED = 'account_deleted';

export const codeRequestSchema = z.object({
  contact: storableTextSchema
    .trim()
    .min(1, ENTER_A_CONTACT)
    .max(254, 'That is too long for an e-mail address or a phone number'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = codeRequestSchema.extend({
  code: z
    .string()
    // As it is dictated, pasted or typed on a Chinese keyboard.
    .overwrite(code => code.normalize('NFKC').replace(/[^\da-z]/gi, ''))
    .regex(/^\d{6}$/, 'The code has six digits'),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const tokenAnswerSchema = z.object({token: z.string()});
export type TokenAnswer = z.infer<typeof tokenAnswerSchema>;

export const FAVOURITE_LABEL_MAX = 40;

export const favouriteRenameSchema = z.object({
  label: storableTextSchema
    .trim()
    .min(1, 'Enter a name')
    .max(FAVOURITE_LABEL_MAX, `Use at most ${FAVOURITE_LABEL_MAX} characters`),
});
export type FavouriteRename = z.infer<typeof favouriteRenameSchema>;

export const newFavouriteSchema = favouriteRenameSchema.extend({
  placeId: idSchema,
});
export type NewFavourite = z.infer<typeof newFavouriteSchema>;

export const favouriteSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  placeId: idSchema,
  label: z.string(),
  /** Null when the place is no longer on the map. */
  placeName: z.string().nullable(),
  createdAt: z.string(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouritesAnswerSchema = z.object({
  favourites: z.array(favouriteSchema),
});
export type FavouritesAnswer = z.infer<typeof favouritesAnswerSchema>;

export const feedbackCategories = ['bug', 'data_error', 'suggestion'] as const;

/** Where a traveller could not get through. `name` is what was in the way, such as "the lift". */
const feedbackSpotSchema = spotSchema.extend({
  name: storableTextSchema.max(400).optional(),
});

export const feedbackRequestSchema = z.object({
  /** Chosen by the sender and kept across retries, so that a retry is stored once. */
  id: z.uuid().optional(),
  category: z.enum(feedbackCategories),
  text: storableTextSchema
    .trim()
    .min(5, 'Write at least 5 characters')
    .max(1000, 'Use at most 1,000 characters'),
  placeId: idSchema.nullish(),
  spot: feedbackSpotSchema.nullish(),
  appEdition: editionSchema,
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
