/** Stage coordinates: the figure faces +x, y points up, and the floor is at y = 0. */
export type Point = readonly [x: number, y: number];

/** A local coordinate system. `rotation` is in degrees, counterclockwise. */
export interface Transform {
  origin: Point;
  rotation: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function addPoints(first: Point, second: Point): Point {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractPoints(first: Point, second: Point): Point {
  return [first[0] - second[0], first[1] - second[1]];
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(...subtractPoints(to, from));
}

/** Returns the direction as a limb angle: 0 is down, 90 is forward and 180 is up. */
export function measureAngle(from: Point, to: Point): number {
  const [x, y] = subtractPoints(to, from);
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

export function transformPoint({ origin, rotation }: Transform, [x, y]: Point): Point {
  const cosine = Math.cos(toRadians(rotation));
  const sine = Math.sin(toRadians(rotation));
  return addPoints(origin, [x * cosine - y * sine, x * sine + y * cosine]);
}

/** Moves `origin` by `distance` along a limb angle. */
export function movePoint(origin: Point, angle: number, distance: number): Point {
  return transformPoint({ origin, rotation: angle }, [0, -distance]);
}
