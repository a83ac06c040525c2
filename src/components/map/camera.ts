// Web Mercator arithmetic. The functions marked as worklets also run on the UI thread.
import type { Bounds } from '../../api/schema';
import type { MapCircle, MapPadding, Viewport } from '../../services/map';
import { EARTH_RADIUS_KM, type Position, toRadians } from '../../utils/geo';

export const TILE_SIZE_DP = 256;
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
/** Bounds around a single point would otherwise fit at an infinite zoom. */
export const MAX_FIT_ZOOM = 16;
const DEFAULT_PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The centre of the view, as a world point, and its zoom. */
export type Camera = Point & { zoom: number };

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the world point of a position: x and y run from 0 to 1, from the north-west corner. */
export function toWorldPoint({ lat, lng }: Position): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI),
  };
}

export function toPosition({ x, y }: Point): Position {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lng: (x - 0.5) * 360,
  };
}

/** Returns the width of the world in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE_DP * 2 ** zoom;
}

/** Returns the offset in dp of a world point from the top left corner of the view. */
export function toViewPoint(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + size.width / 2,
    y: (point.y - camera.y) * worldSize + size.height / 2,
  };
}

/** Returns the camera after the map is dragged by offset, in dp. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: clamp(camera.x - offset.x / worldSize, 0, 1),
    y: clamp(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Returns the camera zoomed around focus, which is an offset in dp from the centre of the view. */
export function zoomCamera(
  camera: Camera,
  levels: number,
  focus: Point,
): Camera {
  'worklet';
  const centered = panCamera(camera, { x: -focus.x, y: -focus.y });
  const zoom = clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ x: centered.x, y: centered.y, zoom }, focus);
}

/** Returns the closest camera that shows bounds inside the padding. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  padding: MapPadding = DEFAULT_PADDING,
): Camera {
  const northWest = toWorldPoint({ lat: bounds.north, lng: bounds.west });
  const southEast = toWorldPoint({ lat: bounds.south, lng: bounds.east });
  const freeWidth = Math.max(size.width - padding.left - padding.right, 1);
  const freeHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const worldSize = Math.min(
    freeWidth / (southEast.x - northWest.x),
    freeHeight / (southEast.y - northWest.y),
  );
  const centered = {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
    zoom: clamp(Math.log2(worldSize / TILE_SIZE_DP), MIN_ZOOM, MAX_FIT_ZOOM),
  };
  return panCamera(centered, {
    x: (padding.left - padding.right) / 2,
    y: (padding.top - padding.bottom) / 2,
  });
}

export function getViewport(
  camera: Camera,
  size: Size,
): Omit<Viewport, 'isUserMove'> {
  const [x, y] = [size.width / 2, size.height / 2];
  return {
    center: toPosition(camera),
    bounds: getBounds([
      toPosition(panCamera(camera, { x, y })),
      toPosition(panCamera(camera, { x: -x, y: -y })),
    ]),
    zoom: camera.zoom,
  };
}

/** Returns the smallest bounds that hold every position. */
export function getBounds(positions: Position[]): Bounds {
  const lats = positions.map(position => position.lat);
  const lngs = positions.map(position => position.lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

export function getCircleBounds({ center, radiusKm }: MapCircle): Bounds {
  const latSpan = toDegrees(radiusKm / EARTH_RADIUS_KM);
  const lngSpan = latSpan / Math.cos(toRadians(center.lat));
  return {
    south: center.lat - latSpan,
    west: center.lng - lngSpan,
    north: center.lat + latSpan,
    east: center.lng + lngSpan,
  };
}
