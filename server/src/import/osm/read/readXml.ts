import {createReadStream} from 'node:fs';
import {SaxesParser} from 'saxes';

import {InputError} from '../../../InputError';
import type {OsmRelation, Tags} from '../extract';
import type {Elements} from './Elements';

type Attributes = Partial<Record<string, string>>;

interface OpenElement {
  attributes: Attributes;
  keysAndValues: string[];
  nodes: number[];
  members: OsmRelation['members'];
}

const isElementType = (name?: string) =>
  name === 'node' || name === 'way' || name === 'relation';

function checkRoot(name: string): void {
  if (name === 'osmChange') {
    throw new InputError(
      'The file is an osmChange, a list of edits. Use a whole extract of the map.',
    );
  }
  if (name !== 'osm') {
    throw new InputError(
      `The file is XML that starts with <${name}>, not OpenStreetMap data.`,
    );
  }
}

function createParser(into: Elements): SaxesParser {
  const parser = new SaxesParser();
  let rootSeen = false;
  let open: OpenElement | null = null;
  let lastText = '';

  const idFrom = (text: string | undefined) => {
    if (!/^-?\d{1,15}$/.test(text ?? '')) {
      throw new InputError(`Line ${parser.line} has a missing or invalid id.`);
    }
    return Number(text);
  };
  const addNode = (id: number, {lat, lon}: Attributes, tags?: Tags) =>
    into.addNode(id, Number(lat || NaN), Number(lon || NaN), tags);

  const addChild = (parent: OpenElement, name: string, child: Attributes) => {
    if (name === 'tag' && child.k && child.v) {
      parent.keysAndValues.push(child.k, child.v);
    } else if (name === 'nd' && child.ref) {
      const id = idFrom(child.ref);
      parent.nodes.push(id);
      // Overpass's "out geom" gives a way's nodes in place.
      if (child.lat) {
        addNode(id, child);
      }
    } else if (name === 'member' && isElementType(child.type)) {
      parent.members.push({
        type: child.type,
        id: idFrom(child.ref),
        role: child.role ?? '',
      });
    }
  };

  const addElement = (type: string, element: OpenElement) => {
    const {attributes, keysAndValues, nodes, members} = element;
    if (attributes.action === 'delete' || attributes.visible === 'false') {
      return;
    }
    const id = idFrom(attributes.id);
    const tags = into.makeTags(keysAndValues);
    if (type === 'node') {
      addNode(id, attributes, keysAndValues.length > 0 ? tags : undefined);
    } else if (type === 'way') {
      into.addWay(id, nodes, tags);
    } else {
      into.addRelation({id, members, tags});
    }
  };

  parser.on('opentag', ({name, attributes}) => {
    if (!rootSeen) {
      checkRoot(name);
      rootSeen = true;
      into.copyright = attributes.copyright;
    } else if (isElementType(name)) {
      open = {attributes, keysAndValues: [], nodes: [], members: []};
    } else if (open) {
      addChild(open, name, attributes);
    }
  });
  parser.on('text', text => (lastText = text));
  parser.on('closetag', ({name}) => {
    if (open && isElementType(name)) {
      addElement(name, open);
      open = null;
    } else if (name === 'remark' && lastText.includes('runtime error')) {
      // Overpass ends a query that ran out of time or memory with well-formed, partial data.
      throw new InputError(
        `The file is cut off: Overpass reported "${lastText.trim()}"`,
      );
    }
  });
  return parser;
}

export async function readXml(
  file: string,
  into: Elements,
  onBytesRead: (bytes: number) => void,
): Promise<void> {
  const parser = createParser(into);
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const stream = createReadStream(file, {highWaterMark: 1 << 20});
  const decoded = (chunk: Buffer) => {
    try {
      return decoder.decode(chunk, {stream: true});
    } catch {
      throw new InputError(
        'The file is not UTF-8 text, as OpenStreetMap XML must be.',
      );
    }
  };

  parser.on('error', error => {
    throw new InputError(
      `The file is not well-formed XML, at ${error.message}`,
    );
  });
  for await (const chunk of stream) {
    parser.write(decoded(chunk));
    onBytesRead(stream.bytesRead);
  }
  parser.on('error', () => {
    throw new InputError(
      'The file is cut off: it ends before </osm>. Download it again.',
    );
  });
  parser.close();
}
