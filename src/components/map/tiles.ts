import { type Camera, getWorldSize, type Size } from './camera';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Returns the tiles that cover the view, from the nearest zoom level: they show at 71% to 141% of their size. */
export function listTiles(camera: Camera, size: Size): Tile[] {
  const z = Math.round(camera.zoom);
  const tileCount = 2 ** z;

  function listIndexes(center: number, lengthDp: number): number[] {
    const halfSpan = lengthDp / 2 / getWorldSize(camera.zoom);
    const first = Math.max(Math.floor((center - halfSpan) * tileCount), 0);
    const last = Math.min(
      Math.floor((center + halfSpan) * tileCount),
      tileCount - 1,
    );
    return Array.from(
      { length: last - first + 1 },
      (_, offset) => first + offset,
    );
  }

  return listIndexes(camera.y, size.height).flatMap(y =>
    listIndexes(camera.x, size.width).map(x => ({ z, x, y })),
  );
}

export function formatTileUrl(template: string, tile: Tile): string {
  return template.replace(/\{([zxy])\}/g, (_, name: keyof Tile) =>
    String(tile[name]),
  );
}
