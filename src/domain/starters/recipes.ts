import { searchable } from '@/domain/search/matcher';
import { LANGUAGES, type Language } from '@/locales/languages';
import { RECIPE_BOOKS, type RecipeId } from '@/locales/starters';

interface Cue {
  recipeId: RecipeId;
  /** Each has to occur in the title. A space at either end stands for the edge of a word. */
  parts: string[];
}

const LATIN = /^[a-z]/;
/** ASCII other than letters and digits, and the punctuation of general and East Asian text. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u206F\u3001-\u3004\u3008-\u301F]+/g;

/** A title's words, without case or accents, with one space between them and at each end. */
export const spaced = (title: string): string => ` ${searchable(title).replace(SEPARATORS, ' ').trim()} `;

function readPart(written: string): string {
  const part = searchable(written);
  if (!LATIN.test(part)) return part;
  return part.endsWith('*') ? ` ${part.slice(0, -1)}` : ` ${part} `;
}

const parsed = new Map<Language, Cue[]>();

function cuesOf(language: Language): Cue[] {
  const cues =
    parsed.get(language) ??
    Object.entries(RECIPE_BOOKS[language]().recipes).flatMap(([id, recipe]) =>
      recipe.cues.split(', ').map((cue) => ({ recipeId: id as RecipeId, parts: cue.split('+').map(readPart) })),
    );
  parsed.set(language, cues);
  return cues;
}

const isPartOf = ({ parts: [part] }: Cue, other: Cue): boolean =>
  other.parts.some((longer) => longer.trim().length > part.trim().length && longer.includes(part.trim()));

/**
 * A cue of two parts beats any of one, and a phrase beats a word inside it ("tax return", "return"). After that the
 * book's order decides, which has actions before things and vague verbs last: "buy laundry soap" is about buying.
 */
function bestOf(matches: Cue[]): Cue | undefined {
  return (
    matches.find(({ parts }) => parts.length > 1) ??
    matches.find((cue) => !matches.some((other) => isPartOf(cue, other)))
  );
}

/** The recipe that fits a title. People mix languages, so the other four are tried after the app's own. */
export function recipeFor(title: string, language: Language): RecipeId | null {
  const text = spaced(title);
  for (const tried of new Set([language, ...LANGUAGES])) {
    const best = bestOf(cuesOf(tried).filter(({ parts }) => parts.every((part) => text.includes(part))));
    if (best) return best.recipeId;
  }
  return null;
}
