// Path data for plain shapes. All run clockwise, so shapes that overlap in one path leave no holes.

export function disc(x: number, y: number, radius: number, radiusY = radius): string {
  const half = `a${radius} ${radiusY} 0 0 1`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

export function box(x: number, y: number, width: number, height: number, radius = 2): string {
  const turn = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

export function pill(x: number, y: number, width: number, height: number): string {
  return box(x, y, width, height, Math.min(width, height) / 2);
}

export function arch(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y + height}V${y + width / 2}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y + height}z`;
}

const POINT = /(-?[\d.]+) (-?[\d.]+)/g;

/** Draws a shape at each of the points in "x y x y …". */
export function each(points: string, draw: (x: number, y: number) => string): string {
  return points.replace(POINT, (_, x: string, y: string) => draw(Number(x), Number(y)));
}

export function dots(radius: number, points: string): string {
  return each(points, (x, y) => disc(x, y, radius));
}

const tenth = (value: number) => Math.round(value * 10) / 10;

/** Scales, turns and moves a motif, which may use only the commands M, L, Q, C, S and Z. */
export function put(motif: string, x: number, y: number, scale = 1, degrees = 0): string {
  const cos = scale * Math.cos((degrees * Math.PI) / 180);
  const sin = scale * Math.sin((degrees * Math.PI) / 180);
  return each(motif, (a, b) => `${tenth(x + a * cos - b * sin)} ${tenth(y + a * sin + b * cos)}`);
}

/** Copies of a motif around one point, such as petals or fronds. */
export function fan(motif: string, x: number, y: number, scale: number, angles: number[]): string {
  return angles.map((degrees) => put(motif, x, y, scale, degrees)).join('');
}
