import {Platform} from 'react-native';
import {createMMKV} from 'react-native-mmkv';
import {z} from 'zod';

import {readStored} from '@/atoms/storedAtom';

export const SAVED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

// A browser gives a page about 5 million characters, which the settings share.
const BUDGET_CHARS = Platform.OS === 'web' ? 4_000_000 : 40_000_000;

export const answerStorage = createMMKV({id: 'answers'});
/** Kept apart from the answers, so that expiry and eviction need not read them. */
export const stampStorage = createMMKV({id: 'answer-stamps'});

const stampSchema = z.object({savedAt: z.number(), chars: z.number()});

export interface Saved<Value> {
  value: Value;
  savedAt: number;
}

export function isFresh(savedAt: number): boolean {
  return Math.abs(Date.now() - savedAt) <= SAVED_FOR_MS;
}

export function forgetAnswer(key: string): void {
  stampStorage.remove(key);
  answerStorage.remove(key);
}

/** Drops what has expired, then the oldest until the rest fits. */
function keepWithin(budgetChars: number): void {
  const newestFirst = stampStorage
    .getAllKeys()
    .map(key => ({
      key,
      savedAt: 0,
      chars: 0,
      ...readStored(stampStorage, key, stampSchema),
    }))
    .sort((a, b) => b.savedAt - a.savedAt);
  let usedChars = 0;
  for (const {key, savedAt, chars} of newestFirst) {
    usedChars += chars;
    if (usedChars > budgetChars || !isFresh(savedAt)) {
      forgetAnswer(key);
    }
  }
}

export function dropExpiredAnswers(): void {
  keepWithin(BUDGET_CHARS);
}

export function saveAnswer(key: string, value: unknown): void {
  const text = JSON.stringify(value);
  forgetAnswer(key);
  if (text.length <= BUDGET_CHARS) {
    keepWithin(BUDGET_CHARS - text.length);
    stampStorage.set(
      key,
      JSON.stringify({savedAt: Date.now(), chars: text.length}),
    );
    answerStorage.set(key, text);
  }
}

export function readSavedAnswer<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Saved<Value> | undefined {
  const stamp = readStored(stampStorage, key, stampSchema);
  if (!stamp || !isFresh(stamp.savedAt)) {
    return undefined;
  }
  const value = readStored(answerStorage, key, schema);
  return value === undefined ? undefined : {value, savedAt: stamp.savedAt};
}

/** Every fresh answer whose key starts with the prefix. */
export function readSavedAnswers<Value>(
  prefix: string,
  schema: z.ZodType<Value>,
): Value[] {
  return stampStorage
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .flatMap(key => readSavedAnswer(key, schema) ?? [])
    .map(({value}) => value);
}
