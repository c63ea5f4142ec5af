import type { Category, Group } from '@/types/records';

const inTurkishLowerCase = (name: string): string => name.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();

/** Turkish pairs İ with i and I with ı. A name may be in any language, whatever the app's is, so both pairings count. */
export const isSameName = (one: string, other: string): boolean =>
  one.toLowerCase() === other.toLowerCase() || inTurkishLowerCase(one) === inTurkishLowerCase(other);

/** In order. Two devices can each make a category of one name, and the first then stands for both. */
export function categoriesById(profile: Group): Map<string, Category> {
  const categories = profile
    .filter((record): record is Category => record.type === 'category' && !record.deleted && !record.erased)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  return new Map(
    categories.map((category) => [
      category.id,
      categories.find(({ name }) => isSameName(name, category.name)) ?? category,
    ]),
  );
}
