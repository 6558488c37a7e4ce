import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {deflateSync, gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {PbfWriter} from 'pbf';

import {newStore, writeFile} from '../../../__tests__/testServer';
import {warningsFor} from '../../../cli/summary';
import {InputError} from '../../../InputError';
import {importFiles} from '../../../updates/importFiles';
import {MISSING_NODE} from '../extract';
import {MAX_BLOCK_BYTES, MAX_PBF_BYTES} from '../read/limits';
import {readOsm} from '../readOsm';

const folder = mkdtempSync(path.join(tmpdir(), 'read-osm-'));
const file = path.join(folder, 'city.osm');
afterAll(() => rmSync(folder, {recursive: true}));

function read(
  content: string | Uint8Array,
  onProgress?: (share: number) => void,
) {
  writeFileSync(file, content);
  return readOsm(file, onProgress);
}

async function expectRefused(content: string | Uint8Array, cause: RegExp) {
  const error = await read(content).catch(thrown => thrown);
  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toMatch(/^city\.osm: /);
  expect(error.message).toMatch(cause);
}

describe('XML', () => {
  const NODES =
    '<node id="1" lat="50" lon="6"/><node id="2" lat="50.001" lon="6.001"/>';
  const PATH =
    '<way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way>';
  const osm = (body: string) =>
    `<?xml version="1.0"?>\n<osm version="0.6">${body}</osm>`;

  it('reads a file as an editor saves it: unsorted, with new and deleted elements', async () => {
    const {nodes, ways, bounds} = await read(
      '\ufeff' +
        osm(`<way id='-7' action='modify'><nd ref='2'/><nd ref='-5'/><nd ref='99'/><tag k='highway' v='path'/><tag k='name' v='Caf&#233; &amp; Straße'/></way>
        <way id='8' action='delete'><nd ref='1'/><nd ref='2'/></way>${NODES}
        <node id='-5' lat='50.002' lon='6.002'/><node id='6' visible='false'/>`),
    );
    expect([...nodes.id]).toEqual([-5, 1, 2]);
    expect(ways).toEqual([
      {
        id: -7,
        nodes: [2, 0, MISSING_NODE],
        tags: {highway: 'path', name: 'Café & Straße'},
      },
    ]);
    expect(bounds).toEqual([6.001, 50.001, 6.002, 50.002]);
  });

  it('keeps the tags of what Overpass repeats without them', async () => {
    const {nodes, ways} = await read(
      osm(`<node id="1" lat="50" lon="6"><tag k="entrance" v="main"/></node>${PATH}
      <way id="1"><nd ref="1"/><nd ref="2"/></way>${NODES}`),
    );
    expect([...nodes.tags]).toEqual([[0, {entrance: 'main'}]]);
    expect(ways).toEqual([{id: 1, nodes: [0, 1], tags: {highway: 'path'}}]);
  });

  it('reads the nodes that Overpass writes inside a way', async () => {
    const {nodes} = await read(
      osm(
        '<way id="1"><nd ref="1" lat="50" lon="6"/><nd ref="2" lat="51" lon="6"/><tag k="highway" v="path"/></way>',
      ),
    );
    expect([...nodes.lat]).toEqual([50, 51]);
  });

  it.each<[string, string | Uint8Array, RegExp]>([
    ['an empty file', '', /is empty/],
    ['an error page', '<!DOCTYPE html><html>504</html>', /web page/],
    ['a gzip', gzipSync(osm(NODES)), /gzip/],
    ['JSON', '{"elements": []}', /JSON/],
    ['plain text', 'Not found', /neither/],
    ['other XML', '<gpx></gpx>', /<gpx>/],
    ['an osmChange', '<osmChange><create/></osmChange>', /osmChange/],
    ['UTF-16', Buffer.from('\ufeff' + osm(NODES), 'utf16le'), /UTF-16/],
    ['Latin-1', Buffer.from(osm('<note>Straße</note>'), 'latin1'), /not UTF-8/],
    ['a cut-off file', osm(NODES + PATH).slice(0, -20), /cut off/],
    [
      'a query that timed out',
      osm(`${NODES}${PATH}<remark>runtime error: Query timed out</remark>`),
      /timed out/,
    ],
    ['broken XML', osm('<node id=1/>'), /not well-formed XML, at 2:/],
    ['a file with no paths', osm(NODES), /no streets or paths/],
    ['ways without their nodes', osm(PATH), /no streets or paths/],
    [
      'a node off the globe',
      osm('<node id="3" lat="121" lon="31"/>'),
      /Node 3 has no valid lat/,
    ],
    ['a node with no position', osm('<node id="3" lat="" lon="6"/>'), /Node 3/],
    [
      'an id that is no number',
      osm('<node id="x" lat="1" lon="1"/>'),
      /Line 2/,
    ],
  ])('refuses %s, and names the cause', (_, content, cause) =>
    expectRefused(content, cause),
  );

  it('refuses a file that is not there', async () => {
    await expect(readOsm(path.join(folder, 'none.osm'))).rejects.toThrow(
      /none.osm: .*cannot be read/,
    );
  });
});

describe('PBF', () => {
  function message(write: (pbf: PbfWriter) => void) {
    const pbf = new PbfWriter();
    write(pbf);
    return pbf.finish();
  }
  function frame(type: string, blob: Uint8Array) {
    const header = message(pbf => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
  }
  const field = (number: number, bytes: Uint8Array) =>
    message(pbf => pbf.writeBytesField(number, bytes));
  const raw = (block: Uint8Array) => field(1, block);
  const packed = (block: Uint8Array, size = block.length) =>
    message(pbf => {
      pbf.writeVarintField(2, size);
      pbf.writeBytesField(3, deflateSync(block));
    });
  const header = (feature = 'OsmSchema-V0.6') =>
    frame('OSMHeader', raw(field(4, Buffer.from(feature))));
  const pbfOf = (...blobs: Uint8Array[]) =>
    Buffer.concat([header(), ...blobs.map(blob => frame('OSMData', blob))]);

  const plainNode = message(pbf => {
    pbf.writeSVarintField(1, 9_000_000_000);
    pbf.writePackedVarint(2, [3]);
    pbf.writePackedVarint(3, [4]);
    pbf.writeSVarintField(8, -1000);
    pbf.writeSVarintField(9, 2000);
  });
  const denseNodes = message(pbf => {
    pbf.writePackedSVarint(1, [1, 1]);
    pbf.writePackedSVarint(8, [0, 500]);
    pbf.writePackedSVarint(9, [0, 500]);
    pbf.writePackedVarint(10, [0, 3, 4, 0]);
  });
  const way = message(pbf => {
    pbf.writeVarintField(1, -4);
    pbf.writePackedVarint(2, [1]);
    pbf.writePackedVarint(3, [2]);
    pbf.writePackedSVarint(8, [1, 8_999_999_999]);
  });
  const strings = ['', 'highway', 'path', 'entrance', 'main'];
  const STRINGS = field(
    1,
    message(pbf => strings.forEach(text => pbf.writeStringField(1, text))),
  );
  const BLOCK = Buffer.concat([
    STRINGS,
    field(2, field(1, plainNode)),
    field(2, field(2, denseNodes)),
    field(2, field(3, way)),
    message(pbf => {
      pbf.writeVarintField(17, 1000);
      pbf.writeVarintField(19, 50e9);
      pbf.writeVarintField(20, -6e9);
    }),
  ]);

  it.each([
    ['uncompressed', raw],
    ['zlib', packed],
  ])(
    'reads %s blocks, with plain and dense nodes and their own scale',
    async (_, blobOf) => {
      const progress = jest.fn();
      const {nodes, ways} = await read(pbfOf(blobOf(BLOCK)), progress);
      expect([...nodes.id]).toEqual([1, 2, 9_000_000_000]);
      expect([...nodes.lat]).toEqual([50, 50.0005, 49.999]);
      expect([...nodes.lng]).toEqual([-6, -5.9995, -5.998]);
      expect([...nodes.tags.keys()]).toEqual([1, 2]);
      expect(ways).toEqual([{id: -4, nodes: [0, 2], tags: {highway: 'path'}}]);
      expect(progress).toHaveBeenLastCalledWith(1);
    },
  );

  it('reads the positions that a way carries, and leaves out those that its writer lacked', async () => {
    const NONE = 2 ** 31 - 1;
    const carrying = message(pbf => {
      pbf.writePackedVarint(2, [1]);
      pbf.writePackedVarint(3, [2]);
      pbf.writePackedSVarint(8, [7, -2, 4]);
      pbf.writePackedSVarint(9, [50e7, 1e4, NONE - 50e7 - 1e4]);
      pbf.writePackedSVarint(10, [6e7, -1e4, NONE - 6e7 + 1e4]);
    });
    const block = Buffer.concat([STRINGS, field(2, field(3, carrying))]);
    const {nodes, ways} = await read(pbfOf(raw(block), raw(block)));
    expect([[...nodes.id], [...nodes.lat], [...nodes.lng]]).toEqual([
      [5, 7],
      [50.001, 50],
      [5.999, 6],
    ]);
    expect(ways).toMatchObject([{nodes: [1, 0, MISSING_NODE]}]);
  });

  it('says that the file is cut off, wherever the cut is', async () => {
    const whole = pbfOf(packed(BLOCK));
    for (let length = 16; length < whole.length; length += 3) {
      await expectRefused(whole.subarray(0, length), /cut off/);
    }
  });

  describe('cut between two blocks', () => {
    const PER_BLOCK = 12;
    const range = (count: number) => [...Array(count).keys()];
    const element = (type: number, write: (pbf: PbfWriter) => void) =>
      field(type, message(write));
    const nodes = range(62).map(id =>
      element(1, pbf => {
        pbf.writeSVarintField(1, id);
        pbf.writeSVarintField(8, id * 1000);
        pbf.writeSVarintField(9, (id % 2) * 1000);
      }),
    );
    // The first is a path, and the rest are there for relations.
    const ways = range(31).map(id =>
      element(3, pbf => {
        pbf.writeVarintField(1, id);
        pbf.writePackedVarint(2, id === 0 ? [1] : []);
        pbf.writePackedVarint(3, id === 0 ? [2] : []);
        pbf.writePackedSVarint(8, [id * 2, 1]);
      }),
    );
    const relations = range(23).map(id =>
      element(4, pbf => {
        pbf.writeVarintField(1, id);
        pbf.writePackedVarint(8, [0]);
        pbf.writePackedSVarint(9, [id + 1]);
        pbf.writePackedVarint(10, [1]);
      }),
    );
    const fileOf = (...kinds: Uint8Array[][]) =>
      pbfOf(
        ...kinds.flatMap(all =>
          range(Math.ceil(all.length / PER_BLOCK)).map(block => {
            const some = all.slice(block * PER_BLOCK, (block + 1) * PER_BLOCK);
            return raw(Buffer.concat([STRINGS, field(2, Buffer.concat(some))]));
          }),
        ),
      );

    it.each([
      ['ways', fileOf(nodes, ways.slice(0, PER_BLOCK))],
      ['ways', fileOf(nodes, ways.slice(0, 2 * PER_BLOCK))],
      ['relations', fileOf(nodes, ways, relations.slice(0, PER_BLOCK))],
    ])('is refused among the %s', (lacking, content) =>
      expectRefused(content, RegExp(`cut off: it ends before the ${lacking}`)),
    );

    it.each([
      ['has a few stray ways', fileOf(nodes, ways, relations), 31],
      ['a filter left with unused nodes', fileOf(nodes, ways.slice(0, 5)), 5],
      [
        'ends on a full block',
        fileOf(nodes.slice(0, 2 * PER_BLOCK), ways.slice(0, PER_BLOCK)),
        PER_BLOCK,
      ],
    ])('is not a whole file that %s', async (_, content, count) =>
      expect((await read(content)).ways).toHaveLength(count),
    );

    it('just after the ways is warned of in a new city, and never replaces a map with relations', async () => {
      const cut = writeFile('cut.osm.pbf', fileOf(nodes, ways));
      const {database} = await newStore('SQLite', [cut]);
      const {parts} = await importFiles(database, [cut]);
      expect(warningsFor(parts)).toEqual([
        expect.stringContaining('has no relations'),
      ]);
      const whole = writeFile('whole.osm.pbf', fileOf(nodes, ways, relations));
      expect(warningsFor((await importFiles(database, [whole])).parts)).toEqual(
        [],
      );
      await expect(importFiles(database, [cut])).rejects.toThrow(
        'cut.osm.pbf: The file is cut off, or saved without its relations',
      );
    });
  });

  it.each<[string, Uint8Array, RegExp]>([
    [
      'a history file',
      header('HistoricalInformation'),
      /HistoricalInformation/,
    ],
    ['Zstandard blocks', pbfOf(field(7, BLOCK)), /Zstandard/],
    ['a damaged block', pbfOf(field(3, BLOCK)), /damaged/],
    ['a block that understates its size', pbfOf(packed(BLOCK, 10)), /damaged/],
    [
      'a block past the limit',
      pbfOf(packed(BLOCK, MAX_BLOCK_BYTES + 1)),
      /limit is 32 MB/,
    ],
    [
      'a file that unpacks past the limit',
      pbfOf(...Array(40).fill(packed(BLOCK, MAX_BLOCK_BYTES))),
      /unpacks to 1281 MB/,
    ],
  ])('refuses %s', (_, content, cause) => expectRefused(content, cause));

  it('refuses a file past the size limit before reading it', async () => {
    writeFileSync(file, header());
    truncateSync(file, MAX_PBF_BYTES + 1);
    await expect(readOsm(file)).rejects.toThrow(/and the limit is/);
  });

  it('reads or refuses a file with any byte changed, and never hangs or crashes', async () => {
    const whole = pbfOf(raw(BLOCK));
    await fc.assert(
      fc.asyncProperty(
        fc.nat(whole.length - 1),
        fc.nat(255),
        async (at, byte) => {
          const outcome = await read(
            Buffer.from(whole).fill(byte, at, at + 1),
          ).catch(error => error);
          return outcome instanceof InputError || outcome.ways.length > 0;
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });

  it('refuses a list that claims to run far past its block', () => {
    const endless = Buffer.from([0x42, 0xff, 0xff, 0xff, 0xff, 0x07, 1]);
    return expectRefused(pbfOf(raw(field(2, field(3, endless)))), /damaged/);
  });
});
