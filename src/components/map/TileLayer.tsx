import { onlineManager } from '@tanstack/react-query';
import { memo, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, TILE_SIZE_DP, toViewPoint } from './camera';
import { formatTileUrl, listTiles, type Tile } from './tiles';
import type { LiveView } from './useLiveCamera';

/** Neighbouring tiles overlap, because rounding to pixels would leave hairlines between them. */
const IMAGE_SIZE_DP = TILE_SIZE_DP + 0.5;

interface TileLayerProps extends LiveView {
  urlTemplate: string;
  /** The camera to load tiles for. */
  camera: Camera;
}

/** The tiles of camera, above those of the previous zoom level, which show until the new ones load. */
export function TileLayer({
  urlTemplate,
  camera,
  liveCamera,
  size,
}: TileLayerProps) {
  const [shown, setShown] = useState({ camera, backdrop: [] as Tile[] });
  const tiles = listTiles(camera, size);
  if (shown.camera !== camera) {
    const previousTiles = listTiles(shown.camera, size);
    const isSameLevel = previousTiles[0].z === tiles[0].z;
    setShown({
      camera,
      backdrop: isSameLevel ? shown.backdrop : previousTiles,
    });
  }

  return (
    <View aria-hidden style={styles.layer}>
      {[...shown.backdrop, ...tiles].map(tile => {
        const url = formatTileUrl(urlTemplate, tile);
        return (
          <TileImage
            key={url}
            url={url}
            {...tile}
            liveCamera={liveCamera}
            size={size}
          />
        );
      })}
    </View>
  );
}

const TileImage = memo(function TileImageView({
  url,
  z,
  x,
  y,
  liveCamera,
  size,
}: Tile & LiveView & { url: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  // A change of the connection gives a failed tile another attempt.
  useEffect(() => onlineManager.subscribe(() => setHasFailed(false)), []);

  const placement = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const center = toViewPoint(
      { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z },
      camera,
      size,
    );
    return {
      transform: [
        { translateX: center.x },
        { translateY: center.y },
        { scale: 2 ** (camera.zoom - z) },
      ],
    };
  });

  return hasFailed ? null : (
    <Animated.View style={[styles.tile, placement]}>
      <Image
        testID="map-tile"
        source={{ uri: url }}
        fadeDuration={0}
        onError={() => setHasFailed(true)}
        style={styles.image}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tile: {
    position: 'absolute',
    left: -IMAGE_SIZE_DP / 2,
    top: -IMAGE_SIZE_DP / 2,
  },
  image: { width: IMAGE_SIZE_DP, height: IMAGE_SIZE_DP },
});
