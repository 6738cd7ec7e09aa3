/** Types that check every catalogue, and every call to `t`, against the English one. */
import type { en } from './catalogues/en';

type Source = typeof en;

type Plural = { other: string } & Partial<Record<'one' | 'few' | 'many', string>>;

export type Translated<T> = T extends string
  ? string
  : T extends { other: string }
    ? Plural
    : { [K in keyof T]: Translated<T[K]> };

export type Catalogue = Translated<Source>;

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | Plural ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

type TextKey = Paths<Source>;

type At<T, Path> = Path extends `${infer Head extends keyof T & string}.${infer Rest}`
  ? At<T[Head], Rest>
  : T[Path & keyof T];

type Placeholders<Text> = Text extends { other: infer Other }
  ? 'count' | Placeholders<Other>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

type Values<Names extends string> = [Names] extends [never] ? [] : [Record<Names, string | number>];

export type Translate = <Key extends TextKey>(
  key: Key,
  ...values: Values<Placeholders<At<Source, Key>>>
) => string;
