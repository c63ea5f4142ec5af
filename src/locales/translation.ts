import type { en } from './en';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type KeyIn<Key, Forms extends PluralForm> = Key extends `${infer Stem}_${PluralForm}` ? `${Stem}_${Forms}` : Key;

type Worded<English, Forms extends PluralForm> = English extends string
  ? string
  : English extends readonly string[]
    ? readonly string[]
    : { [Key in keyof English as KeyIn<Key, Forms>]: Worded<English[Key], Forms> };

/** Every key of English, in the plural forms that the language has. */
export type Translation<Forms extends PluralForm> = Worded<typeof en, Forms>;
