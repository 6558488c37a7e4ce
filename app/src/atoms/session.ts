import {z} from 'zod';

import {deviceStorage, readStored, storedAtom} from './storedAtom';

const tokenSchema = z.string().nullable();

export const tokenAtom = storedAtom('token', tokenSchema, null);

export const readToken = () => readStored(deviceStorage, 'token', tokenSchema);
