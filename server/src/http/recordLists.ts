/**
 * The map's answers are hundreds of records that never change, and encoding them was most of the
 * cost of a request. So each is encoded once, and an answer is pasted together.
 * The strings here hold UTF-8 bytes, one in each character, which become a Buffer by plain copying.
 */
import {distanceM, type LatLng} from '@navmap/core';
import type {FastifyReply} from 'fastify';

const encoded = (json: string) => Buffer.from(json).toString('latin1');

/** Each record's JSON without its closing brace, for as long as its city is in use. */
const opened = new WeakMap<object, string>();

function openedJson(record: object): string {
  let json = opened.get(record);
  if (json === undefined) {
    json = encoded(JSON.stringify(record).slice(0, -1));
    opened.set(record, json);
  }
  return json;
}

/** To a tenth of a metre. Whole numbers turn into text several times faster than fractions. */
function distanceField(metres: number): string {
  const tenths = Math.round(metres * 10);
  return `,"distanceM":${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export class RecordList {
  readonly json: string;

  /** With `from`, each record gets its `distanceM`. */
  constructor(records: readonly LatLng[], from?: LatLng) {
    let json = '[';
    let separator = '';
    for (const record of records) {
      json += separator;
      json += openedJson(record);
      if (from) {
        json += distanceField(distanceM(from, record));
      }
      separator = '},';
    }
    this.json = records.length > 0 ? `${json}}]` : '[]';
  }
}

export function bodyWithLists(answer: object): Buffer {
  const fields = Object.entries(answer).map(
    ([name, value]) =>
      `"${name}":${value instanceof RecordList ? value.json : encoded(JSON.stringify(value))}`,
  );
  return Buffer.from(`{${fields.join()}}`, 'latin1');
}

export function sendJson(reply: FastifyReply, body: Buffer) {
  reply.type('application/json; charset=utf-8').send(body);
}
