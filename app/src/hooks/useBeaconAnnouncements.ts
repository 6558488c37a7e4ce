import {beaconAnnouncement, beaconToAnnounce} from '@navmap/core';
import {useAtom, useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {beaconCaptionAtom, positioningAtom} from '@/atoms/position';
import {editionAtom} from '@/atoms/settings';
import {useDevice} from '@/device/useDevice';

import {useAppInFront} from './useAppInFront';
import {useBeaconScanning} from './useBeaconScanning';

const FIX_EVERY_MS = 120_000;
const CAPTION_MS = 20_000;

/** The blind Home follows no position, so a fix now and then tells which beacons to load. */
function useOccasionalFix(enabled: boolean) {
  const device = useDevice();
  const store = useStore();
  const [phase, setPhase] = useState<'asking' | 'resting' | 'denied'>('asking');

  useEffect(() => {
    if (enabled && phase === 'asking') {
      return device.position.watch('ambient', event => {
        if (event.type === 'fix') {
          store.set(positioningAtom, {...event, at: Date.now()});
        }
        setPhase(event.type === 'denied' ? 'denied' : 'resting');
      });
    }
    if (phase === 'resting') {
      const timer = setTimeout(() => setPhase('asking'), FIX_EVERY_MS);
      return () => clearTimeout(timer);
    }
  }, [device, store, enabled, phase]);
}

function useCaption() {
  const [caption, setCaption] = useAtom(beaconCaptionAtom);
  useEffect(() => {
    if (caption) {
      const timer = setTimeout(() => setCaption(null), CAPTION_MS);
      return () => clearTimeout(timer);
    }
  }, [caption, setCaption]);
  return setCaption;
}

/** Scans for beacons, and in the blind edition speaks the one that the traveller is near. */
export function useBeaconAnnouncements(): void {
  const {speaker} = useDevice();
  const store = useStore();
  const announcing = useAtomValue(editionAtom) === 'blind';
  const open = useAppInFront() && announcing;
  const [announcedAt] = useState(() => new Map<string, number>());
  const showCaption = useCaption();
  useOccasionalFix(open);
  useBeaconScanning(open);

  useEffect(() => {
    if (!announcing) {
      return;
    }
    let busy = false;
    return store.sub(positioningAtom, async () => {
      const positioning = store.get(positioningAtom);
      const beacon = beaconToAnnounce(positioning, announcedAt, Date.now());
      if (!beacon || busy) {
        return;
      }
      // The minute runs from the first word. One that never got to start is tried again.
      const utterance = beaconAnnouncement(beacon);
      const stopListening = speaker.listen(({topic}) => {
        if (topic === utterance.topic) {
          announcedAt.set(beacon.id, Date.now());
          showCaption(utterance.text);
        }
      });
      busy = true;
      await speaker.say(utterance);
      busy = false;
      stopListening();
    });
  }, [speaker, store, announcing, announcedAt, showCaption]);
}
