// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import {PbfReader} from 'pbf';

import type {OsmRelation} from '../extract';
import type {Elements} from './Elements';

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
const NANODEGREES_PER_DEGREE = 1e9;
/** What osmium writes on a way for a node whose position it did not have. */
const NO_POSITION_DEGREES = 214.7483647;

function summed(deltas: number[]): number[] {
  for (let at = 1; at < deltas.length; at++) {
    deltas[at] += deltas[at - 1];
  }
  return deltas;
}

class Block {
  private readonly strings: string[] = [];
  private readonly groups: Uint8Array[] = [];
  private granularity = 100;
  private latOffset = 0;
  private lngOffset = 0;

  constructor(
    bytes: Uint8Array,
    private readonly into: Elements,
  ) {
    new PbfReader(bytes).readFields((field, _, pbf) => {
      switch (field) {
        case 1:
          return pbf.readMessage(
            () => this.strings.push(pbf.readString()),
            null,
          );
        case 2:
          return this.groups.push(pbf.readBytes());
        case 17:
          return (this.granularity = pbf.readVarint());
        case 19:
          return (this.latOffset = pbf.readVarint(true));
        case 20:
          return (this.lngOffset = pbf.readVarint(true));
      }
    }, null);
  }

  /** The scale may follow the groups, so they are read last. */
  readGroups() {
    for (const group of this.groups) {
      new PbfReader(group).readFields((field, _, pbf) => {
        switch (field) {
          case 1:
            return this.readNode(pbf);
          case 2:
            return this.readDenseNodes(pbf);
          case 3:
            return this.readWay(pbf);
          case 4:
            return this.readRelation(pbf);
        }
      }, null);
    }
  }

  private lat(units: number) {
    return (this.latOffset + this.granularity * units) / NANODEGREES_PER_DEGREE;
  }

  private lng(units: number) {
    return (this.lngOffset + this.granularity * units) / NANODEGREES_PER_DEGREE;
  }

  /** A plain node, a way and a relation all have an id and tags. `readOwn` reads their other fields. */
  private readElement(
    pbf: PbfReader,
    readOwn: (field: number) => void,
    isIdZigzag = false,
  ) {
    let id = 0;
    const keys: number[] = [];
    const values: number[] = [];
    const end = pbf.readVarint() + pbf.pos;
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) {
        id = isIdZigzag ? pbf.readSVarint() : pbf.readVarint(true);
      } else if (field === 2 || field === 3) {
        pbf.readPackedVarint(field === 2 ? keys : values);
      } else {
        readOwn(field);
      }
    }
    const texts: string[] = [];
    for (let at = 0; at < keys.length; at++) {
      texts.push(this.strings[keys[at]], this.strings[values[at]]);
    }
    return {id, tags: this.into.makeTags(texts), hasTags: keys.length > 0};
  }

  private readNode(pbf: PbfReader) {
    let [lat, lng] = [NaN, NaN];
    const readPosition = (field: number) => {
      switch (field) {
        case 8:
          return (lat = this.lat(pbf.readSVarint()));
        case 9:
          return (lng = this.lng(pbf.readSVarint()));
      }
    };
    const {id, tags, hasTags} = this.readElement(pbf, readPosition, true);
    this.into.addNode(id, lat, lng, hasTags ? tags : undefined);
  }

  private readDenseNodes(pbf: PbfReader) {
    const [ids, lats, lngs, keysAndValues]: number[][] = [[], [], [], []];
    pbf.readMessage(field => {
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
    }, null);
    this.addDenseNodes(summed(ids), summed(lats), summed(lngs), keysAndValues);
  }

  private addDenseNodes(
    ids: number[],
    lats: number[],
    lngs: number[],
    keysAndValues: number[],
  ) {
    const {strings, into} = this;
    for (let at = 0, cursor = 0; at < ids.length; at++, cursor++) {
      let texts: string[] | undefined;
      // A zero ends each node's keys and values.
      for (; keysAndValues[cursor]; cursor += 2) {
        (texts ??= []).push(
          strings[keysAndValues[cursor]],
          strings[keysAndValues[cursor + 1]],
        );
      }
      const tags = texts && into.makeTags(texts);
      into.addNode(ids[at], this.lat(lats[at]), this.lng(lngs[at]), tags);
    }
  }

  private readWay(pbf: PbfReader) {
    const nodes: number[] = [];
    let lats: number[] | undefined;
    let lngs: number[] | undefined;
    const {id, tags} = this.readElement(pbf, field => {
      switch (field) {
        case 8:
          return pbf.readPackedSVarint(nodes);
        case 9:
          return pbf.readPackedSVarint((lats ??= []));
        case 10:
          return pbf.readPackedSVarint((lngs ??= []));
      }
    });
    this.into.addWay(id, summed(nodes), tags);
    // A file with "LocationsOnWays" leaves out the nodes that have no tags.
    if (lats && lngs) {
      [lats, lngs].forEach(summed);
      for (let at = 0; at < nodes.length; at++) {
        const lat = this.lat(lats[at]);
        if (lat !== NO_POSITION_DEGREES) {
          this.into.addPosition(nodes[at], lat, this.lng(lngs[at]));
        }
      }
    }
  }

  private readRelation(pbf: PbfReader) {
    const [roles, ids, types]: number[][] = [[], [], []];
    const {id, tags} = this.readElement(pbf, field => {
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
      role: this.strings[roles[at]],
    }));
    this.into.addRelation({id, members, tags});
  }
}

export const readPbfBlock = (bytes: Uint8Array, into: Elements) =>
  new Block(bytes, into).readGroups();
