import { clip, flat, join, line, pair, zoom } from './draw';
import { C } from './palette';
import { circle, oval } from './paths';
import type { Mood } from '../src/constants/art';

// Everything here is drawn around the point between the eyes.

export function eyes(mood: Mood, gap = 22): string {
  const eye = {
    calm: join(flat(oval(0, 0, 6, 7), C.eye), flat([circle(-1.8, -2.6, 2.3), circle(2.2, 2.8, 1)], C.white)),
    glad: line('M-6.5 2.5Q0 -8 6.5 2.5', C.eye, 3.8),
    resting: line('M-6.8 0Q0 7.5 6.8 0', C.eye, 3.6),
  }[mood];
  const cheek = mood === 'glad' ? oval(gap + 10, 11, 9, 6) : oval(gap + 10, 11.5, 8, 5);
  return join(pair(flat(cheek, C.rose, mood === 'glad' ? 0.8 : 0.62)), zoom(-gap, 0, {}, eye), zoom(gap, 0, {}, eye));
}

export function laugh(y: number): string {
  const form = `M-7 ${y}Q0 ${y + 1.5} 7 ${y}C7.5 ${y + 13} -7.5 ${y + 13} -7 ${y}Z`;
  return join(flat(form, C.plum), clip(form, flat(oval(0, y + 9, 6, 5), C.rose)), line(form, C.eye, 2.6));
}

export function face(mood: Mood = 'calm'): string {
  const smile = mood === 'resting' ? 'M-4.5 8C-2.5 11 2.5 11 4.5 8' : 'M-6.5 6.5C-4.5 12.5 4.5 12.5 6.5 6.5';
  return join(eyes(mood), mood === 'glad' ? laugh(5) : line(smile, C.eye, 3));
}

/** The face with a small nose and a split lip. */
export const furryFace = (mood: Mood, lip: string): string =>
  join(
    eyes(mood),
    mood === 'glad' && laugh(10),
    flat('M-9 9Q-5 16 0 9Q5 16 9 9V6H-9Z', lip),
    line('M-9 9.5Q-4.5 15.5 0 9Q4.5 15.5 9 9.5M0 9V6', C.eye, 2.8),
    flat('M-4.5 2.5Q0 0.5 4.5 2.5Q4.5 6.5 0 8Q-4.5 6.5 -4.5 2.5Z', C.berry),
  );

/** For things that are not companions, at any size. */
export const smallFace = (x: number, y: number, scale: number, mood: Mood = 'calm'): string =>
  zoom(x, y, { scale }, face(mood));
