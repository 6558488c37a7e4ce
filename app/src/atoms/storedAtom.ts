import {atom, type SetStateAction} from 'jotai';
import {atomWithLazy} from 'jotai/utils';
import {createMMKV, type MMKV} from 'react-native-mmkv';
import type {z} from 'zod';

export const deviceStorage = createMMKV({id: 'device'});

/** Undefined where the value is missing or damaged. */
export function readStored<Value>(
  storage: MMKV,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(storage.getString(key) ?? '')).data;
  } catch {
    return undefined;
  }
}

/** Read before the first frame. Each value has its own key, so a damaged one costs no other. */
export function storedAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: Value,
) {
  const current = atomWithLazy(
    () => readStored(deviceStorage, key, schema) ?? fallback,
  );
  return atom(
    get => get(current),
    (get, set, update: SetStateAction<Value>) => {
      set(current, update);
      deviceStorage.set(key, JSON.stringify(get(current)));
    },
  );
}
