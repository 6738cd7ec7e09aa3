/**
 * The stored form of a document: a header line, then one JSON line for each record.
 *
 *     {"format":1,"records":3}
 *     ["seen",{"now":1799560800000,"zone":"Europe/Berlin"}]
 *     ["alarms",{"id":"…"}]
 *     ["alarms",{"id":"…"}]
 *
 * Each line is validated alone, so a damaged or cut-off text costs only the records it touches.
 */
import * as v from 'valibot';

const FORMAT = 1;

/** A field that is a list in `empty` is stored an item to a line, and its schema is the item's. */
export interface Shape<T> {
  empty: T;
  fields: { [K in keyof T]: v.GenericSchema<unknown, T[K] extends (infer Item)[] ? Item : T[K]> };
}

const jsonLine = <S extends v.GenericSchema>(schema: S) =>
  v.pipe(v.string(), v.parseJson(), schema);

const headerSchema = jsonLine(v.object({ format: v.number(), records: v.fallback(v.number(), 0) }));
const recordSchema = jsonLine(v.tuple([v.string(), v.unknown()]));

export function encode<T extends object>(document: T, { empty }: Shape<T>): string {
  const lines = (Object.keys(empty) as (keyof T)[]).flatMap((field) => {
    const records = Array.isArray(empty[field])
      ? (document[field] as unknown[])
      : [document[field]];
    return records.map((record) => JSON.stringify([field, record]));
  });
  return [JSON.stringify({ format: FORMAT, records: lines.length }), ...lines].join('\n');
}

/** `damaged` counts the records that were lost. */
export function decode<T extends object>(
  text: string,
  { empty, fields }: Shape<T>,
): { value: T; damaged: number } | 'newer' {
  const [first, ...lines] = text.split('\n');
  const header = v.safeParse(headerSchema, first);
  if (header.success && header.output.format > FORMAT) return 'newer';

  const schemas = new Map<string, v.GenericSchema>(Object.entries(fields));
  const document = Object.fromEntries(
    Object.entries(empty).map(([field, value]) => [field, Array.isArray(value) ? [] : value]),
  );
  let whole = 0;
  for (const line of lines) {
    const parsed = v.safeParse(recordSchema, line);
    if (!parsed.success) continue;
    const [field, value] = parsed.output;
    const record = v.safeParse(schemas.get(field) ?? v.never(), value);
    if (!record.success) continue;
    if (Array.isArray(empty[field as keyof T])) document[field].push(record.output);
    else document[field] = record.output;
    whole++;
  }
  const expected = header.success
    ? Math.max(header.output.records, lines.length)
    : lines.length + 1;
  return { value: document as T, damaged: expected - whole };
}
