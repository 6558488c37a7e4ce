import {atom} from 'jotai';
import {z} from 'zod';

import {draftsAtom} from './feedbackDrafts';
import {deviceStorage, readStored, storedAtom} from './storedAtom';

const tokenSchema = z.string().nullable();

export const tokenAtom = storedAtom('token', tokenSchema, null);

export const readToken = () => readStored(deviceStorage, 'token', tokenSchema);

/** As she typed it. The server keeps only a hash, so a session of the first release has none. */
export const contactAtom = storedAtom('contact', z.string().nullable(), null);

/** Stored, since the app may be closed while she reads her messages. */
export const lastCodeAtom = storedAtom(
  'lastCode',
  z.object({contact: z.string(), sentAt: z.number()}).nullable(),
  null,
);

/** Signed out on the phone, and not yet at the server. */
export const tokensToRevokeAtom = storedAtom(
  'tokensToRevoke',
  z.array(z.string()),
  [],
);

/** The server refused the token, and she has not signed in since. */
export const sessionEndedAtom = atom(false);

export const signInAtom = atom(
  null,
  (_get, set, token: string, contact: string) => {
    set(tokenAtom, token);
    set(contactAtom, contact);
    set(lastCodeAtom, null);
    set(sessionEndedAtom, false);
  },
);

/** She did not ask for this, so what she has written stays. */
export const loseSessionAtom = atom(null, (get, set) => {
  if (get(tokenAtom)) {
    set(tokenAtom, null);
    set(contactAtom, null);
    set(sessionEndedAtom, true);
  }
});

/** The phone may be about to change hands. */
export const forgetAccountAtom = atom(null, (_get, set) => {
  set(tokenAtom, null);
  set(contactAtom, null);
  set(draftsAtom, []);
});

export const signOutAtom = atom(null, (get, set) => {
  set(tokensToRevokeAtom, tokens => tokens.concat(get(tokenAtom) ?? []));
  set(forgetAccountAtom);
});
