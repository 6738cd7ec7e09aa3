/**
 * The stored form of a document: a header line, then one JSON line for each record.
 *
 *     {"format":2,"records":3,"parts":1}
 *     ["alarms",{"id":"…"}]
 *     ["alarms",{"id":"…"}]
 *     ["waking",null]
 *
 * Each line is validated alone, so a damaged or cut-off text costs only the records it touches.
 */
import * as v from 'valibot';

import { wholeNumber } from '@/domain/fields';

import { UPGRADES } from './upgrades';

const FORMAT = UPGRADES.length + 1;

/** In characters, of up to three bytes each. Android cannot read a value of 2 MB. */
const PART_LENGTH = 250_000;

/** A field that is a list in `empty` is stored an item to a line, and its schema is the item's. */
export interface Shape<T> {
  empty: T;
  fields: { [K in keyof T]: v.GenericSchema<unknown, T[K] extends (infer Item)[] ? Item : T[K]> };
}

const jsonLine = <S extends v.GenericSchema>(schema: S) =>
  v.pipe(v.string(), v.parseJson(), schema);

const headerSchema = jsonLine(
  v.object({
    format: v.number(),
    records: v.fallback(v.number(), 0),
    parts: v.fallback(wholeNumber({ min: 1, max: 1000 }), 1),
  }),
);
const recordSchema = jsonLine(v.tuple([v.string(), v.unknown()]));

/** The document's text, cut at line ends into parts that each get a key. Most have one. */
export function encode<T extends object>(document: T, { empty }: Shape<T>): string[] {
  const lines = (Object.keys(empty) as (keyof T)[]).flatMap((field) => {
    const records = Array.isArray(empty[field])
      ? (document[field] as unknown[])
      : [document[field]];
    return records.map((record) => JSON.stringify([field, record]));
  });
  const parts: string[][] = [[]];
  let length = 0;
  for (const line of lines) {
    if (length > PART_LENGTH * parts.length) parts.push([]);
    parts.at(-1)?.push(line);
    length += line.length;
  }
  parts[0]?.unshift(JSON.stringify({ format: FORMAT, records: lines.length, parts: parts.length }));
  return parts.map((part) => part.join('\n'));
}

function headerOf(text: string) {
  const header = v.safeParse(headerSchema, text.split('\n', 1)[0]);
  return header.success ? header.output : null;
}

export const partsOf = (firstPart: string) => headerOf(firstPart)?.parts ?? 1;

function decodeAs<T extends object>(format: number, lines: string[], { empty, fields }: Shape<T>) {
  const parsed = lines
    .map((line) => v.safeParse(recordSchema, line))
    .flatMap((line) => (line.success ? [line.output] : []));
  const records = UPGRADES.slice(format - 1).reduce((older, upgrade) => upgrade(older), parsed);

  const schemas = new Map<string, v.GenericSchema>(Object.entries(fields));
  const document = Object.fromEntries(
    Object.entries(empty).map(([field, value]) => [field, Array.isArray(value) ? [] : value]),
  );
  let damaged = lines.length - parsed.length;
  for (const [field, value] of records) {
    const record = v.safeParse(schemas.get(field) ?? v.never(), value);
    if (!record.success) damaged++;
    else if (Array.isArray(empty[field as keyof T])) document[field].push(record.output);
    else document[field] = record.output;
  }
  return { value: document as T, damaged };
}

/** `damaged` counts the records that were lost. */
export function decode<T extends object>(
  text: string,
  shape: Shape<T>,
): { value: T; damaged: number } | 'newer' {
  const header = headerOf(text);
  if (header && header.format > FORMAT) return 'newer';

  const lines = text.split('\n').slice(1);
  // Without its header, a document is of the format that explains most of it.
  const formats = header ? [header.format] : Array.from({ length: FORMAT }, (_, n) => FORMAT - n);
  const { value, damaged } = formats
    .map((format) => decodeAs(format, lines, shape))
    .reduce((best, other) => (other.damaged < best.damaged ? other : best));
  return { value, damaged: damaged + (header ? Math.max(0, header.records - lines.length) : 1) };
}
