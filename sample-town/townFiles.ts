import {beaconsCsv} from './town/beacons';
import {busesZip} from './town/buses';
import {Drawing} from './town/Drawing';
import {drawHouses} from './town/houses';
import {drawLibrary} from './town/library';
import {drawParks, drawRiver} from './town/outdoors';
import {drawSquare} from './town/square';
import {drawStreets} from './town/streets';

/** The content of each file in `files/`, by its name. */
export async function townFiles(): Promise<Record<string, Buffer>> {
  const drawing = new Drawing();
  drawStreets(drawing);
  drawRiver(drawing);
  drawParks(drawing);
  drawSquare(drawing);
  drawLibrary(drawing);
  // Last, as they fill the land that is left.
  drawHouses(drawing);
  return {
    'town.osm': Buffer.from(drawing.toXml()),
    'beacons.csv': Buffer.from(beaconsCsv()),
    'buses.gtfs.zip': await busesZip(),
  };
}
