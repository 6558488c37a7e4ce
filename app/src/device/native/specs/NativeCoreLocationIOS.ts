import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type RangedBeacon = {
  /** Upper case. */
  uuid: string;
  major: number;
  minor: number;
  /** Negative where the distance is not known. */
  distanceM: number;
};

type Heading = {
  /** Both are negative where the reading is invalid. */
  trueHeadingDeg: number;
  accuracyDeg: number;
  /** The opposite of gravity, on the phone's axes. */
  upX: number;
  upY: number;
  upZ: number;
};

/** Implemented in ios/Navmap/NavmapCoreLocation.mm. */
export interface Spec extends TurboModule {
  /** Prompts if iOS has not asked yet. True only for precise location. */
  requestLocation(): Promise<boolean>;
  /** False on a phone with no compass. */
  startHeading(): Promise<boolean>;
  stopHeading(): void;
  /** Replaces the UUIDs being ranged; an empty list stops ranging. */
  rangeBeacons(uuids: ReadonlyArray<string>): void;
  setRunsInBackground(enabled: boolean): void;
  readonly onHeading: CodegenTypes.EventEmitter<Heading>;
  readonly onBeacon: CodegenTypes.EventEmitter<RangedBeacon>;
  /** For each position that keeps the app running in the background. */
  readonly onBeat: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NavmapCoreLocation');
