import type { NoteVersions, Stamped } from '@/types/records';

import { isSameValue, stampOf, valueOf, withFields } from './fields';

/*
 * A task's notes are a multi-value register. An edit replaces the versions that its device knew of, so versions typed
 * unaware of each other all stay, and `notes` shows them one after the other until the next edit.
 */

interface WithNotes extends Stamped {
  notes: string;
  noteVersions?: NoteVersions;
}

type Version = [stamp: number, text?: string];
type Versions = Map<string, Version>;

/** The writer of the notes that a task was made with. */
const FIRST = '';
/** Rules do not know which device they run on. The store puts its name in place of this one. */
const UNSIGNED = '?';

export const hasNotes = <T extends Stamped>(record: T): record is T & WithNotes =>
  valueOf(record, 'type') === 'task' && 'notes' in record;

function versionsOf(task: WithNotes): Versions {
  const stored: NoteVersions = task.noteVersions ?? { [FIRST]: [stampOf(task, 'notes'), true] };
  return new Map(
    Object.entries(stored).map(([writer, [stamp, text]]) => [writer, [stamp, text === true ? task.notes : text]]),
  );
}

/** Oldest first, leaving out a text whose lines all stand in another. */
function joined(versions: Version[]): string {
  versions.sort(([a, one = ''], [b, other = '']) => a - b || (one < other ? -1 : 1));
  const texts = [...new Set(versions.flatMap(([, text]) => text || []))];
  const isInside = (text: string, other: string): boolean => other !== text && `\n${other}\n`.includes(`\n${text}\n`);
  return texts.filter((text) => !texts.some((other) => isInside(text, other))).join('\n\n');
}

function withVersions<T extends WithNotes>(task: T, versions: Versions): T {
  const live = [...versions.values()].filter(([, text]) => text !== undefined);
  const newest = Math.max(...[...versions.values()].map(([stamp]) => stamp));
  const next = withFields(task, [['notes', joined(live), newest]]);
  next.noteVersions = {};
  for (const [writer, [stamp, text]] of versions) {
    next.noteVersions[writer] = text === undefined ? [stamp] : [stamp, live.length === 1 || text];
  }
  if (versions.size === 1 && versions.has(FIRST) && live.length === 1) delete next.noteVersions;
  return next;
}

const allReplaced = (task: WithNotes): Versions =>
  new Map([...versionsOf(task)].map(([writer, [stamp]]) => [writer, [stamp]]));

export const withNotes = <T extends WithNotes>(task: T, text: string, stamp: number): T =>
  withVersions(task, allReplaced(task).set(UNSIGNED, [stamp, text]));

export const withoutNotes = <T extends WithNotes>(task: T): T => withVersions(task, allReplaced(task));

/** Gives an erased task the notes that `copy` still has. */
export function withNotesOf<T extends WithNotes>(task: T, copy: WithNotes): T {
  const versions = versionsOf(task);
  for (const [writer, [copyStamp, text]] of versionsOf(copy)) {
    const [stamp = copyStamp, present] = versions.get(writer) ?? [];
    if (text && present === undefined) versions.set(writer, [stamp + 1, text]);
  }
  return withVersions(task, versions);
}

export function signNotes<T extends Stamped>(record: T, writer: string): T {
  if (!hasNotes(record) || !record.noteVersions?.[UNSIGNED]) return record;
  const { [UNSIGNED]: version, ...others } = record.noteVersions;
  return { ...record, noteVersions: { ...others, [writer]: version } };
}

function isLater([stamp, text]: Version, [otherStamp, otherText]: Version): boolean {
  if (stamp !== otherStamp) return stamp > otherStamp;
  return otherText !== undefined && (text === undefined || text > otherText);
}

/** Returns `task` itself when `other` adds nothing. */
export function mergeNotes<T extends WithNotes>(task: T, other: WithNotes): T {
  const versions = versionsOf(task);
  const news = [...versionsOf(other)].filter(([writer, version]) => {
    const known = versions.get(writer);
    return !known || isLater(version, known);
  });
  return news.length > 0 ? withVersions(task, new Map([...versions, ...news])) : task;
}

export const haveSameNoteVersions = (a: Stamped, b: Stamped): boolean =>
  isSameValue(valueOf(a, 'noteVersions'), valueOf(b, 'noteVersions'));

/** An edit always leaves one version with a text, even an empty one. Only an erasure leaves none. */
export const hasErasedNotes = (record: Stamped): boolean =>
  hasNotes(record) && [...versionsOf(record).values()].every(([, text]) => text === undefined);

export const hasClashingNotes = (record: Stamped): boolean =>
  hasNotes(record) && Object.values(record.noteVersions ?? {}).some(([, text]) => typeof text === 'string');
