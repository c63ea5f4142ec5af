import { isSameName } from '@/domain/profile/categoryNames';
import { PROFILE } from '@/domain/records/groups';
import { CATEGORY_COLOURS } from '@/constants/theme';
import type { Category } from '@/types/records';

import type { Context } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { profileOf } from '@/domain/profile/profile';
import { edited, userStamp } from '@/domain/records/versions';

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
export function changeCategory(
  { data, now }: Context,
  id: string,
  changes: Partial<Pick<Category, 'name' | 'deleted'>>,
): Category[] {
  const { categoryById } = profileOf(data);
  const shown = categoryById.get(id);
  return (data.groups.get(PROFILE) ?? [])
    .filter((record): record is Category => shown !== undefined && categoryById.get(record.id) === shown)
    .map((category) => edited<Category>(category, changes, now.at));
}
