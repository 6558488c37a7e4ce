import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** Implemented in android/app/src/main/java/org/navmap/app/NavmapSystemModule.kt. */
export interface Spec extends TurboModule {
  /** How far magnetic north lies east of true north. */
  declinationDeg(lat: number, lng: number): number;
  isScreenReaderSpeaking(): boolean;
  /** Also while the phone rings. */
  isInCall(): boolean;
  setBeating(enabled: boolean): void;
  /** Once a second, while beating. */
  readonly onBeat: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NavmapSystem');
