import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import type { MapViewProps } from '../../services/map';
import type { Camera, Size } from './camera';
import { ShapeLayer } from './ShapeLayer';
import { TileLayer } from './TileLayer';
import { TileMarker } from './TileMarker';
import { useCameraControl } from './useCameraControl';
import { useLiveCamera } from './useLiveCamera';

/** A map made of images and gestures. It needs no maps SDK and no API key. */
export function TileMapView(props: MapViewProps) {
  const { size, camera, onLayout, moveByUser } = useCameraControl(props);
  return (
    <View
      testID="map"
      onLayout={onLayout}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      style={styles.map}
    >
      {camera && (
        <MapLayers
          {...props}
          camera={camera}
          size={size}
          onUserMove={moveByUser}
        />
      )}
    </View>
  );
}

interface MapLayersProps extends MapViewProps {
  camera: Camera;
  size: Size;
  onUserMove(camera: Camera): void;
}

function MapLayers({
  tileUrlTemplate,
  circle,
  line,
  markers,
  onPress,
  camera,
  size,
  onUserMove,
}: MapLayersProps) {
  const { liveCamera, tileCamera, gesture } = useLiveCamera({
    camera,
    size,
    onUserMove,
  });
  const view = { liveCamera, size };
  // On Android a modal is a window of its own, which the app's gesture root does not reach.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.map}>
          <TileLayer
            urlTemplate={tileUrlTemplate}
            camera={tileCamera}
            {...view}
          />
          <ShapeLayer circle={circle} line={line} {...view} />
          {onPress && (
            <Pressable
              testID="map-background"
              accessible={false}
              tabIndex={-1}
              onPress={() => onPress()}
              style={StyleSheet.absoluteFill}
            />
          )}
          {markers?.map(marker => (
            <TileMarker key={marker.id} marker={marker} {...view} />
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
