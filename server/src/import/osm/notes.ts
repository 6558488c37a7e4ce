import {capitalised, floorWords, type Access} from '@navmap/core';

import type {Tags} from './extract';

type Sentence = string | false | null | undefined;

export const oneLine = (text: string) =>
  text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

/** Joins what is known into sentences, each once. */
export function noteOf(...sentences: Sentence[]): string {
  const ended = sentences
    .map(sentence => oneLine(sentence || ''))
    .filter(Boolean)
    .map(text => capitalised(/[.!?。]$/.test(text) ? text : `${text}.`));
  return [...new Set(ended)].join(' ');
}

export const accessFields = (access: Access) => ({
  access,
  accessible: access === 'yes',
});

/** What mappers wrote for wheelchair users and blind people, in English where there is a choice. */
export function mappersWords(tags: Tags): Sentence[] {
  const keys = Object.keys(tags).filter(key => key.includes(':description'));
  return keys.length === 0
    ? []
    : ['wheelchair:description', 'blind:description'].map(
        key =>
          tags[`${key}:en`] ??
          tags[key] ??
          tags[keys.find(other => other.startsWith(`${key}:`)) ?? key],
      );
}

/** "floor 2", "floors minus 1, 0 and 3" */
export function levelWords(levels: number[]): Sentence {
  if (levels.length < 2) {
    return levels.length === 1 && floorWords(levels[0]);
  }
  const words = levels.map(level => (level < 0 ? `minus ${-level}` : level));
  const last = words.pop();
  const unbroken = levels.every((level, at) => level === levels[0] + at);
  return unbroken && levels.length > 2
    ? `floors ${words[0]} to ${last}`
    : `floors ${words.join(', ')} and ${last}`;
}

export function feeWords({fee, charge}: Tags): Sentence {
  if (fee === 'no') {
    return 'Free';
  }
  const amount = charge ?? (fee === 'yes' ? undefined : fee);
  return amount ? `Fee: ${amount}` : fee === 'yes' && 'There is a fee';
}

const CENTRAL_KEYS = new Map([
  ['eurokey', 'Euro key'],
  ['nks', 'RADAR key'],
  ['radar', 'RADAR key'],
  ['mlak', 'MLAK key'],
]);

export function keyWords({centralkey, access, locked}: Tags): Sentence {
  if (centralkey && centralkey !== 'no') {
    return `Opens with a ${CENTRAL_KEYS.get(centralkey) ?? 'central key'}`;
  }
  return (locked === 'yes' || /key$/.test(access ?? '')) && 'Needs a key';
}
