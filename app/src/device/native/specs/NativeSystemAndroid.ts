import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Implemented in android/app/src/main/java/org/navmap/app/NavmapSystemModule.kt. */
export interface Spec extends TurboModule {
  /** How far magnetic north lies east of true north. */
  declinationDeg(lat: number, lng: number): number;
  isScreenReaderSpeaking(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NavmapSystem');
