import {
  advanceGuidance,
  advanceSpeech,
  type Guidance,
  GUIDANCE_TOPICS,
  type GuidanceEffect,
  type GuidanceInput,
  type LatLng,
  type Position,
  type Route,
  type RouteFailure,
  type RouteRequest,
  SILENCE,
  speakingTimeMs,
  type SpeechEvent,
  startGuidance,
  type Utterance,
} from '../src';

export interface TripOptions {
  announceDistanceM?: number;
  heading?: number | null;
  /** The backend. With none, there is no connection. */
  reroute?: (request: RouteRequest) => Route | RouteFailure;
  answerMs?: number;
  /** What the first route was asked with, beyond its ends. */
  terms?: Partial<RouteRequest>;
  /** Where on the route the trip is resumed. */
  alongM?: number;
  /** Whether an utterance goes unheard, as during a call. */
  drops?: (text: string) => boolean;
  /** False where timers are frozen. */
  ticks?: boolean;
  speechMs?: (text: string) => number;
}

/** Real guidance through the real speech queue, on a simulated clock. For tests and benchmarks. */
export class Trip {
  state: Guidance;
  now = 0;
  readonly heard: {text: string; at: number}[] = [];
  readonly requests: RouteRequest[] = [];
  readonly felt: {cue: string; at: number}[] = [];
  readonly effects: GuidanceEffect[] = [];
  private queue = SILENCE;
  private lastId = 0;
  private readonly promptIds = new Map<number, number>();
  private readonly timers: {at: number; fire: () => void}[] = [];

  constructor(
    route: Route,
    readonly options: TripOptions = {},
  ) {
    const {announceDistanceM = 30, terms, alongM} = options;
    const origin = {lat: route.originLat, lng: route.originLng};
    const request = {origin, profile: route.profile, ...terms};
    const settings = {announceDistanceM, speechRate: 1};
    this.state = startGuidance({route, request, alongM}, settings, 0);
    this.send({type: 'heading', heading: options.heading ?? null});
  }

  get texts(): string[] {
    return this.heard.map(({text}) => text);
  }

  send(input: GuidanceInput): void {
    const {state, effects} = advanceGuidance(this.state, {
      ...input,
      at: this.now,
    });
    this.state = state;
    for (const effect of effects) {
      if (effect.type === 'say') {
        this.say(effect.utterance, effect.id);
      } else if (effect.type === 'hush') {
        for (const topic of Object.values(GUIDANCE_TOPICS)) {
          this.speech({type: 'cancel', topic, at: this.now});
        }
      } else if (effect.type === 'vibrate') {
        this.felt.push({cue: effect.cue, at: this.now});
      } else if (effect.type !== 'requestRoute') {
        this.effects.push(effect);
      } else {
        const {id, request} = effect;
        this.requests.push(request);
        const answer = this.options.reroute?.(request) ?? {code: 'offline'};
        this.after(this.options.answerMs ?? 300, () =>
          this.send({type: 'routed', id, answer}),
        );
      }
    }
  }

  say(utterance: Utterance, promptId?: number): void {
    if (promptId !== undefined && this.options.drops?.(utterance.text)) {
      return this.after(0, () =>
        this.send({type: 'spoken', id: promptId, outcome: 'dropped'}),
      );
    }
    const id = ++this.lastId;
    if (promptId !== undefined) {
      this.promptIds.set(id, promptId);
    }
    this.speech({type: 'say', id, utterance, at: this.now});
  }

  /** A fix, or none, and the second that follows it. */
  second(fix: (LatLng & Partial<Position>) | null): void {
    if (fix) {
      const position: Position = {
        accuracyM: 5,
        at: this.now,
        source: 'gnss',
        floor: null,
        beacon: null,
        ...fix,
      };
      this.send({type: 'position', position});
    }
    const end = this.now + 1000;
    while (this.timers.length > 0 && this.timers[0].at <= end) {
      const [{at, fire}] = this.timers.splice(0, 1);
      this.now = at;
      fire();
    }
    this.now = end;
    if (this.options.ticks !== false) {
      this.send({type: 'tick'});
    }
  }

  private after(ms: number, fire: () => void) {
    this.timers.push({at: this.now + ms, fire});
    this.timers.sort((a, b) => a.at - b.at);
  }

  private speech(event: SpeechEvent) {
    const {queue, start, settled} = advanceSpeech(this.queue, event);
    this.queue = queue;
    if (start) {
      const {id, text} = start;
      this.heard.push({text, at: this.now});
      this.after(this.options.speechMs?.(text) ?? speakingTimeMs(text, 1), () =>
        this.speech({type: 'finished', id, at: this.now}),
      );
    }
    for (const {id, outcome} of settled) {
      const promptId = this.promptIds.get(id);
      if (promptId !== undefined) {
        this.after(0, () => this.send({type: 'spoken', id: promptId, outcome}));
      }
    }
  }
}
