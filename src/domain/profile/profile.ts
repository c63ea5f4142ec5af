import type { CompanionId } from '@/constants/catalogue';
import type { Context, Data } from '@/domain/records/data';
import { withFields } from '@/domain/records/fields';
import { perGroup, PROFILE } from '@/domain/records/groups';
import { setUpStamp } from '@/domain/records/versions';
import { put, upsert, type Unstamped } from '@/domain/records/writing';
import type { Entitlement } from '@/types/device';
import type {
  AnyRecord,
  BloomTarget,
  Category,
  Companion,
  Group,
  Placement,
  Purchase,
  Setting,
  Settings,
  Treat,
} from '@/types/records';
import type { Instant } from '@/types/time';

import { categoriesById } from './categoryNames';

export interface Profile {
  settings: Settings;
  /** Each name once. */
  categories: Category[];
  /** Tasks can hold the id of any category of a name, and all of those give the one in `categories`. */
  categoryById: ReadonlyMap<string | null, Category>;
  companions: Partial<Record<CompanionId, Companion>>;
  purchases: Purchase[];
  placements: Placement[];
  treats: Treat[];
}

const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  bloomTarget: 5,
  defaultSnooze: 'hour',
  activeCompanion: 'blossom',
  language: 'system',
  theme: 'system',
  dayStart: 0,
  sound: true,
  wallpaper: null,
  floor: null,
  bedding: null,
};

const NO_RECORDS: Group = [];

const profileOfGroup = perGroup((group): Profile => {
  const profile: Profile = {
    settings: { ...DEFAULT_SETTINGS },
    categories: [],
    categoryById: categoriesById(group),
    companions: {},
    purchases: [],
    placements: [],
    treats: [],
  };
  for (const record of group) {
    if (record.deleted) continue;
    if (record.type === 'setting') Object.assign(profile.settings, { [record.name]: record.value });
    if (record.type === 'companion') profile.companions[record.companionId] = record;
    if (record.type === 'purchase') profile.purchases.push(record);
    if (record.type === 'placement') profile.placements.push(record);
    if (record.type === 'treat') profile.treats.push(record);
  }
  profile.categories = [...new Set(profile.categoryById.values())];
  profile.treats.sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  return profile;
});

export const profileOf = (data: Pick<Data, 'groups'>): Profile =>
  profileOfGroup(data.groups.get(PROFILE) ?? NO_RECORDS);

export const hasPlus = ({ plusActive, expiresAt }: Entitlement, at: Instant): boolean =>
  plusActive && (expiresAt === null || at < expiresAt);

/** The choice stays stored without Plus, so that it returns with it. */
export const activeCompanion = (data: Data, plus: boolean): CompanionId =>
  plus ? profileOf(data).settings.activeCompanion : 'blossom';

const settingFields = <Name extends keyof Settings>(name: Name, value: Settings[Name]): Unstamped<Setting> =>
  ({ type: 'setting', id: `setting:${name}`, name, value }) as Unstamped<Setting>;

export const changeSetting = <Name extends keyof Settings>(
  context: Context,
  name: Name,
  value: Settings[Name],
): AnyRecord[] => [put(context, settingFields(name, value))];

export const NEW_COMPANION = { nickname: '', outfitId: null };

const companionFields = (companionId: CompanionId): Unstamped<Companion> => ({
  type: 'companion',
  id: `companion:${companionId}`,
  companionId,
  ...NEW_COMPANION,
});

export const changeCompanion = (
  context: Context,
  companionId: CompanionId,
  changes: Partial<Pick<Companion, 'nickname' | 'outfitId'>>,
): AnyRecord[] => [upsert<Companion>(context, companionFields(companionId), changes)];

export function finishOnboarding(context: Context, nickname: string, bloomTarget: BloomTarget): AnyRecord[] {
  const companion = upsert<Companion>(context, companionFields('blossom'), {});
  return [
    withFields(companion, [['nickname', nickname, setUpStamp(context.now.at, companion)]]),
    put(context, settingFields('bloomTarget', bloomTarget), setUpStamp),
    put(context, settingFields('onboarded', true), setUpStamp),
  ];
}
