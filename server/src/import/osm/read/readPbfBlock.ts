// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import {PbfReader} from 'pbf';

import type {OsmRelation, Tags} from '../extract';
import type {Elements} from './Elements';

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
const NANODEGREES_PER_DEGREE = 1e9;

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lngOffset: number;
}

/** Calls `read` for each field of the message at the reader's position. */
function eachField(pbf: PbfReader, read: (field: number) => void): void {
  pbf.readMessage(read, null);
}

function summed(deltas: number[]): number[] {
  for (let at = 1; at < deltas.length; at++) {
    deltas[at] += deltas[at - 1];
  }
  return deltas;
}

function tagsOf({strings}: Block, keys: number[], values: number[]): Tags {
  const tags: Record<string, string> = {};
  keys.forEach((key, at) => (tags[strings[key]] = strings[values[at]]));
  return tags;
}

function addNode(
  block: Block,
  into: Elements,
  id: number,
  lat: number,
  lng: number,
  tags?: Tags,
) {
  into.addNode(
    id,
    (block.latOffset + block.granularity * lat) / NANODEGREES_PER_DEGREE,
    (block.lngOffset + block.granularity * lng) / NANODEGREES_PER_DEGREE,
    tags,
  );
}

/** A plain node, a way and a relation all start with an id and tags. `readOwn` reads the fields that follow. */
function readElement(
  pbf: PbfReader,
  block: Block,
  readOwn: (field: number) => void,
  isIdZigzag = false,
) {
  let id = 0;
  const keys: number[] = [];
  const values: number[] = [];
  eachField(pbf, field => {
    switch (field) {
      case 1:
        return (id = isIdZigzag ? pbf.readSVarint() : pbf.readVarint(true));
      case 2:
        return pbf.readPackedVarint(keys);
      case 3:
        return pbf.readPackedVarint(values);
      default:
        return readOwn(field);
    }
  });
  return {id, tags: tagsOf(block, keys, values)};
}

function readNode(pbf: PbfReader, block: Block, into: Elements) {
  let [lat, lng] = [NaN, NaN];
  const readPosition = (field: number) => {
    switch (field) {
      case 8:
        return (lat = pbf.readSVarint());
      case 9:
        return (lng = pbf.readSVarint());
    }
  };
  const {id, tags} = readElement(pbf, block, readPosition, true);
  const hasTags = Object.keys(tags).length > 0;
  addNode(block, into, id, lat, lng, hasTags ? tags : undefined);
}

function readDenseNodes(pbf: PbfReader, block: Block, into: Elements) {
  const [ids, lats, lngs, keysAndValues]: number[][] = [[], [], [], []];
  eachField(pbf, field => {
    switch (field) {
      case 1:
        return pbf.readPackedSVarint(ids);
      case 8:
        return pbf.readPackedSVarint(lats);
      case 9:
        return pbf.readPackedSVarint(lngs);
      case 10:
        return pbf.readPackedVarint(keysAndValues);
    }
  });
  [ids, lats, lngs].forEach(summed);
  let cursor = 0;
  ids.forEach((id, at) => {
    let tags: Record<string, string> | undefined;
    // A zero ends each node's keys and values.
    for (; keysAndValues[cursor]; cursor += 2) {
      tags ??= {};
      tags[block.strings[keysAndValues[cursor]]] =
        block.strings[keysAndValues[cursor + 1]];
    }
    cursor++;
    addNode(block, into, id, lats[at], lngs[at], tags);
  });
}

function readWay(pbf: PbfReader, block: Block, into: Elements) {
  const nodes: number[] = [];
  const {id, tags} = readElement(
    pbf,
    block,
    field => field === 8 && pbf.readPackedSVarint(nodes),
  );
  into.addWay({id, nodes: summed(nodes), tags});
}

function readRelation(pbf: PbfReader, block: Block, into: Elements) {
  const [roles, ids, types]: number[][] = [[], [], []];
  const {id, tags} = readElement(pbf, block, field => {
    switch (field) {
      case 8:
        return pbf.readPackedVarint(roles);
      case 9:
        return pbf.readPackedSVarint(ids);
      case 10:
        return pbf.readPackedVarint(types);
    }
  });
  const members: OsmRelation['members'] = summed(ids).map((member, at) => ({
    type: MEMBER_TYPES[types[at]],
    id: member,
    role: block.strings[roles[at]],
  }));
  into.addRelation({id, members, tags});
}

const GROUP_READERS = [
  undefined,
  readNode,
  readDenseNodes,
  readWay,
  readRelation,
];

export function readPbfBlock(bytes: Uint8Array, into: Elements): void {
  const block: Block = {
    strings: [],
    groups: [],
    granularity: 100,
    latOffset: 0,
    lngOffset: 0,
  };
  const pbf = new PbfReader(bytes);
  pbf.readFields(field => {
    switch (field) {
      case 1:
        return eachField(pbf, () => block.strings.push(pbf.readString()));
      case 2:
        return block.groups.push(pbf.readBytes());
      case 17:
        return (block.granularity = pbf.readVarint());
      case 19:
        return (block.latOffset = pbf.readVarint(true));
      case 20:
        return (block.lngOffset = pbf.readVarint(true));
    }
  }, null);
  // The scale may follow the groups, so they are read last.
  for (const group of block.groups) {
    new PbfReader(group).readFields(
      (field, _, reader) => GROUP_READERS[field]?.(reader, block, into),
      null,
    );
  }
}
