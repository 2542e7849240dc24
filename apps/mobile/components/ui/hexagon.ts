export interface Point {
  x: number;
  y: number;
}

/** Returns a vertex of a regular hexagon. `vertexIndex` 0 is at the top, and runs clockwise. */
export function getHexagonVertex(center: number, radius: number, vertexIndex: number): Point {
  const angle = (vertexIndex * Math.PI) / 3;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** Returns the `points` attribute of an SVG polygon. */
export function formatHexagonPoints(center: number, radius: number): string {
  const vertices = Array.from({ length: 6 }, (_, index) => getHexagonVertex(center, radius, index));
  return vertices.map(({ x, y }) => `${x},${y}`).join(' ');
}
