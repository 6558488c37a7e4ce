import type {SpeechOutcome, SpeechPriority, Utterance} from './utterance';

export interface QueuedUtterance extends Utterance {
  id: number;
  queuedAt: number;
}

interface SpeechQueue {
  speaking: QueuedUtterance | null;
  /** In the order in which they will be said. */
  waiting: readonly QueuedUtterance[];
}

export type SpeechEvent = {at: number} & (
  | {type: 'say'; id: number; utterance: Utterance}
  | {type: 'finished' | 'unheard'; id: number}
  | {type: 'cancel'; topic: string}
);

interface SpeechChange {
  queue: SpeechQueue;
  /** The voice is to fall silent, before anything starts. */
  silence: boolean;
  start: QueuedUtterance | null;
  settled: {id: number; outcome: SpeechOutcome}[];
}

export const SILENCE: SpeechQueue = {speaking: null, waiting: []};

const RANK: Record<SpeechPriority, number> = {turn: 2, alert: 1, info: 0};

const isOutdated = ({queuedAt, freshForMs}: QueuedUtterance, now: number) =>
  freshForMs !== undefined && now - queuedAt > freshForMs;

function apply({speaking, waiting}: SpeechQueue, event: SpeechEvent) {
  switch (event.type) {
    case 'say': {
      const added = {...event.utterance, id: event.id, queuedAt: event.at};
      const kept = waiting.filter(({topic}) => topic !== added.topic);
      // Only `info` gives way: it can be long, and can be asked for again.
      const givesWay =
        speaking?.priority === 'info' && added.priority !== 'info';
      return {
        speaking: givesWay ? null : speaking,
        waiting: [
          ...kept.filter(other => RANK[other.priority] >= RANK[added.priority]),
          added,
          ...kept.filter(other => RANK[other.priority] < RANK[added.priority]),
        ],
      };
    }
    case 'finished':
    case 'unheard':
      return {speaking: speaking?.id === event.id ? null : speaking, waiting};
    case 'cancel':
      return {
        speaking: speaking?.topic === event.topic ? null : speaking,
        waiting: waiting.filter(({topic}) => topic !== event.topic),
      };
  }
}

/** One voice, most urgent first. Every utterance is settled exactly once. */
export function advanceSpeech(
  before: SpeechQueue,
  event: SpeechEvent,
): SpeechChange {
  const {speaking, waiting} = apply(before, event);
  const fresh = waiting.filter(entry => !isOutdated(entry, event.at));
  const start = speaking ? null : (fresh[0] ?? null);
  const queue = {
    speaking: speaking ?? start,
    waiting: start ? fresh.slice(1) : fresh,
  };

  const settled: SpeechChange['settled'] = before.waiting
    .filter(entry => entry !== start && !fresh.includes(entry))
    .map(({id}) => ({id, outcome: 'dropped'}));
  const ended = speaking ? null : before.speaking;
  const cutShort = event.type !== 'finished';
  if (ended) {
    settled.unshift({id: ended.id, outcome: cutShort ? 'dropped' : 'spoken'});
  }
  return {queue, silence: ended !== null && cutShort, start, settled};
}
