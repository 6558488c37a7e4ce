import {BleManager, ScanMode} from 'react-native-ble-plx';

import {delayed, repeated} from '../../clock';
import type {Unsubscribe} from '../../types';
import type {Phone} from '../types';

const REPORT_EVERY_MS = 1000;
/** Android allows five starts in 30 seconds. */
const RETRY_AFTER_MS = 30_000;
/** Android quietly slows down a scan that has run for long. */
const RESTART_AFTER_MS = 4 * 60_000;

/** Apple's company id, the iBeacon type and length; UUID; major; minor; strength at 1 m. */
const IBEACON = /^4c000215(.{8})(.{4})(.{4})(.{4})(.{12})(.{4})(.{4})(.{2})/;

function readIBeacon(base64: string) {
  const hex = Array.from(atob(base64), byte =>
    byte.charCodeAt(0).toString(16).padStart(2, '0'),
  ).join('');
  const fields = IBEACON.exec(hex);
  if (!fields) {
    return null;
  }
  const uuid = fields.slice(1, 6).join('-');
  const [major, minor, power] = fields.slice(6).map(part => parseInt(part, 16));
  const oneMetreDbm = power < 128 ? power : power - 256;
  return {uuid, id: `${uuid}:${major}:${minor}`, oneMetreDbm};
}

export const rangeBeacons: Phone['rangeBeacons'] = (uuids, listener) => {
  const manager = new BleManager();
  const lossesDb = new Map<string, number[]>();
  let stopRestart: Unsubscribe | undefined;

  const stopScan = () => manager.stopDeviceScan().catch(() => {});
  function restartIn(delayMs: number) {
    stopRestart?.();
    stopRestart = delayed(delayMs, () => {
      stopScan();
      startScan();
    });
  }
  function startScan() {
    restartIn(RESTART_AFTER_MS);
    manager
      .startDeviceScan(
        null,
        {scanMode: ScanMode.LowLatency},
        (error, device) => {
          if (error) {
            restartIn(RETRY_AFTER_MS);
            return;
          }
          const beacon = readIBeacon(device?.manufacturerData ?? '');
          if (beacon && device?.rssi && uuids.includes(beacon.uuid)) {
            const earlier = lossesDb.get(beacon.id) ?? [];
            lossesDb.set(beacon.id, [
              ...earlier,
              beacon.oneMetreDbm - device.rssi,
            ]);
          }
        },
      )
      // A failed scan is reported to the listener above.
      .catch(() => {});
  }

  // Single readings jump about, so each second's are averaged, as iOS does.
  const stopReports = repeated(REPORT_EVERY_MS, () => {
    for (const [id, losses] of lossesDb) {
      const lossDb = losses.reduce((sum, loss) => sum + loss) / losses.length;
      // In open space, ten times the distance loses 20 dB.
      listener({id, distanceM: 10 ** (lossDb / 20), at: Date.now()});
    }
    lossesDb.clear();
  });

  startScan();
  return () => {
    stopReports();
    stopRestart?.();
    stopScan();
  };
};
