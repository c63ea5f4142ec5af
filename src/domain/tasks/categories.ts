import { CATEGORY_COLOURS } from '@/constants/theme';
import { profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { edited, userStamp } from '@/domain/records/versions';
import type { Category } from '@/types/records';

const inTurkishLowerCase = (name: string): string => name.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();

/** Turkish pairs İ with i and I with ı. A name may be in any language, whatever the app's is, so both pairings count. */
export const isSameName = (one: string, other: string): boolean =>
  one.toLowerCase() === other.toLowerCase() || inTurkishLowerCase(one) === inTurkishLowerCase(other);

/** The category of that name, made if there is none. */
export function categoryNamed({ data, now }: Context, name: string): Category {
  const { categories } = profileOf(data);
  const order = (categories.at(-1)?.order ?? -1) + 1;
  return (
    categories.find((category) => isSameName(category.name, name)) ?? {
      type: 'category',
      id: newId(),
      updatedAt: userStamp(now.at),
      deleted: false,
      name,
      colour: CATEGORY_COLOURS[order % CATEGORY_COLOURS.length],
      order,
    }
  );
}

/** Tasks keep the id of a deleted category and show none, so deleting one touches no task. */
export const changeCategory = (
  { data, now }: Context,
  id: string,
  changes: Partial<Pick<Category, 'name' | 'deleted'>>,
): Category[] =>
  profileOf(data)
    .categories.filter((category) => category.id === id)
    .map((category) => edited<Category>(category, changes, now.at));
