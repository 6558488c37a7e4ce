/** Higher goes first. Nothing interrupts a `turn`. */
export type SpeechPriority = 'turn' | 'alert' | 'info';

export interface Utterance {
  text: string;
  priority: SpeechPriority;
  /** A newer utterance on the same topic replaces one that is still waiting. */
  topic: string;
  /** Dropped if it has not started within this time. */
  freshForMs?: number;
}

export type SpeechOutcome = 'spoken' | 'dropped';
