export const oval = (x: number, y: number, rx: number, ry: number): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

export const circle = (x: number, y: number, r: number): string => oval(x, y, r, r);

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const r = Math.min(radius, width / 2, height / 2);
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [w, h] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${w}${corner(r, r)}v${h}${corner(-r, r)}h${-w}${corner(-r, -r)}v${-h}${corner(r, -r)}Z`;
}

/** Degrees run clockwise from straight up. */
export function polar(x: number, y: number, radius: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export function star(x: number, y: number, r: number): string {
  const point = (radius: number, degrees: number): string => polar(x, y, r * radius, degrees).join(' ');
  const arms = times(5, (i) => {
    const a = i * 72;
    return `L${point(0.84, a - 13)}Q${point(1.14, a)} ${point(0.84, a + 13)}L${point(0.6, a + 36)}`;
  });
  return `M${point(0.6, -36)}${arms.join('')}Z`;
}

export function sparkle(x: number, y: number, r: number): string {
  const k = r * 0.18;
  return `M${x} ${y - r}Q${x + k} ${y - k} ${x + r} ${y}Q${x + k} ${y + k} ${x} ${y + r}Q${x - k} ${y + k} ${x - r} ${y}Q${x - k} ${y - k} ${x} ${y - r}Z`;
}

export function heart(x: number, y: number, r: number): string {
  const p = (dx: number, dy: number): string => `${x + dx * r} ${y + dy * r}`;
  return `M${p(0, -0.52)}C${p(0.3, -1.12)} ${p(1.04, -0.9)} ${p(1, -0.22)}C${p(0.97, 0.28)} ${p(0.42, 0.68)} ${p(0.12, 0.85)}Q${p(0, 0.92)} ${p(-0.12, 0.85)}C${p(-0.42, 0.68)} ${p(-0.97, 0.28)} ${p(-1, -0.22)}C${p(-1.04, -0.9)} ${p(-0.3, -1.12)} ${p(0, -0.52)}Z`;
}

export function crescent(x: number, y: number, r: number): string {
  const [from, to] = [polar(x, y, r, 0).join(' '), polar(x, y, r, 105).join(' ')];
  return `M${from}A${r} ${r} 0 1 0 ${to}A${r * 0.82} ${r * 0.82} 0 0 1 ${from}Z`;
}

export const circles = (...list: [x: number, y: number, r: number][]): string[] => list.map((each) => circle(...each));
