import type { CompanionId } from '@/constants/catalogue';
import { currentVersion, type Context, type Data } from '@/domain/records/data';
import { perGroup, PROFILE } from '@/domain/records/groups';
import { setUpStamp, userStamp } from '@/domain/records/versions';
import { byOrder } from '@/domain/tasks/taskView';
import type { Entitlement } from '@/types/device';
import type {
  BloomTarget,
  Category,
  Companion,
  Placement,
  Purchase,
  Setting,
  Settings,
  AnyRecord,
  Group,
  WriteOff,
} from '@/types/records';
import type { Instant } from '@/types/time';

export interface Profile {
  settings: Settings;
  categories: Category[];
  companions: Partial<Record<CompanionId, Companion>>;
  purchases: Purchase[];
  placements: Placement[];
  writeOff?: WriteOff;
}

const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  bloomTarget: 5,
  defaultSnooze: 'hour',
  activeCompanion: 'blossom',
  language: 'system',
  theme: 'system',
};

const NO_RECORDS: Group = [];

const profileOfGroup = perGroup((group): Profile => {
  const profile: Profile = {
    settings: { ...DEFAULT_SETTINGS },
    categories: [],
    companions: {},
    purchases: [],
    placements: [],
  };
  for (const record of group) {
    if (record.deleted) continue;
    if (record.type === 'setting') Object.assign(profile.settings, { [record.name]: record.value });
    if (record.type === 'category') profile.categories.push(record);
    if (record.type === 'companion') profile.companions[record.companionId] = record;
    if (record.type === 'purchase') profile.purchases.push(record);
    if (record.type === 'placement') profile.placements.push(record);
    if (record.type === 'writeOff') profile.writeOff = record;
  }
  profile.categories.sort(byOrder);
  return profile;
});

export const profileOf = (data: Data): Profile => profileOfGroup(data.groups.get(PROFILE) ?? NO_RECORDS);

export const hasPlus = ({ plusActive, expiresAt }: Entitlement, at: Instant): boolean =>
  plusActive && (expiresAt === null || at < expiresAt);

/** The choice stays stored without Plus, so that it returns with it. */
export const activeCompanion = (data: Data, plus: boolean): CompanionId =>
  plus ? profileOf(data).settings.activeCompanion : 'blossom';

type Unstamped<T> = T extends AnyRecord ? Omit<T, 'updatedAt' | 'deleted'> : never;

/** The next version of a record with a fixed id, whether or not it was stored before. */
export function put({ data, now }: Context, fields: Unstamped<AnyRecord>, stamp = userStamp): AnyRecord {
  const record = { ...fields, updatedAt: 0, deleted: false };
  return { ...record, updatedAt: stamp(now.at, currentVersion(data, record)) };
}

const settingFields = <Name extends keyof Settings>(name: Name, value: Settings[Name]): Unstamped<Setting> =>
  ({ type: 'setting', id: `setting:${name}`, name, value }) as Unstamped<Setting>;

export const changeSetting = <Name extends keyof Settings>(
  context: Context,
  name: Name,
  value: Settings[Name],
): AnyRecord[] => [put(context, settingFields(name, value))];

export function changeCompanion(
  context: Context,
  companionId: CompanionId,
  changes: Partial<Pick<Companion, 'nickname' | 'outfitId'>>,
  stamp = userStamp,
): AnyRecord[] {
  const { nickname = '', outfitId = null } = profileOf(context.data).companions[companionId] ?? {};
  const id = `companion:${companionId}`;
  return [put(context, { type: 'companion', id, companionId, nickname, outfitId, ...changes }, stamp)];
}

export const finishOnboarding = (context: Context, nickname: string, bloomTarget: BloomTarget): AnyRecord[] => [
  ...changeCompanion(context, 'blossom', { nickname }, setUpStamp),
  put(context, settingFields('bloomTarget', bloomTarget), setUpStamp),
  put(context, settingFields('onboarded', true), setUpStamp),
];
