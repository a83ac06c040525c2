import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  Polyline,
  type Region,
  UrlTile,
} from 'react-native-maps';

import type { MapViewProps } from '../../services/map';
import { durationsMs, useTheme } from '../../theme';
import type { Position } from '../../utils/geo';
import {
  type Camera,
  getViewport,
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
  TILE_SIZE_DP,
  toWorldPoint,
} from './camera';
import {
  CIRCLE_STROKE_WIDTH,
  LINE_DASH_PATTERN,
  LINE_STROKE_WIDTH,
} from './shapeStyle';
import { useCameraControl } from './useCameraControl';

const TILE_SIZE_PIXELS = 512;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(camera: Camera, size: Size): Region {
  const { center, bounds } = getViewport(camera, size);
  return {
    ...toLatLng(center),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toCamera(region: Region, size: Size): Camera {
  const worldSize = (size.width * 360) / region.longitudeDelta;
  return {
    ...toWorldPoint({ lat: region.latitude, lng: region.longitude }),
    zoom: Math.log2(worldSize / TILE_SIZE_DP),
  };
}

/** react-native-maps over the server's tiles. On Android it crashes without a Google Maps API key. */
export function NativeMapView(props: MapViewProps) {
  const { isInteractive = false, onPress } = props;
  const { scheme } = useTheme();
  const { size, camera, onLayout, moveByUser } = useCameraControl(props);
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // Apple Maps does not tell whether a gesture caused a change of region.
  const wasTouched = useRef(false);
  const gestureCamera = useRef<Camera>(null);

  const animateTo = useEffectEvent((target: Camera) => {
    wasTouched.current = false;
    map.current?.animateToRegion(toRegion(target, size), durationsMs.medium);
  });

  useEffect(() => {
    if (isReady && camera && camera !== gestureCamera.current) {
      animateTo(camera);
    }
  }, [isReady, camera]);

  function reportRegion(region: Region, isGesture: boolean | undefined) {
    if (isGesture || wasTouched.current) {
      gestureCamera.current = toCamera(region, size);
      moveByUser(gestureCamera.current);
    }
  }

  return (
    <View
      testID="map"
      onLayout={onLayout}
      onTouchStart={() => (wasTouched.current = true)}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={styles.map}
    >
      {camera && (
        <MapView
          ref={map}
          initialRegion={toRegion(camera, size)}
          // Android hides its own map by this type, and iOS by shouldReplaceMapContent.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          userInterfaceStyle={scheme}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          zoomControlEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsReady(true)}
          onRegionChangeComplete={(region, details) =>
            reportRegion(region, details.isGesture)
          }
          onPress={({ nativeEvent }) =>
            nativeEvent.action !== 'marker-press' && onPress?.()
          }
          style={styles.map}
        >
          <NativeLayers {...props} />
        </MapView>
      )}
    </View>
  );
}

function NativeLayers({
  tileUrlTemplate,
  circle,
  line,
  markers,
}: MapViewProps) {
  const { colors } = useTheme();
  // iOS stacks overlays in the order of mounting, so new tiles remount the shapes too.
  return (
    <Fragment key={tileUrlTemplate}>
      <UrlTile
        urlTemplate={tileUrlTemplate}
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={MAX_ZOOM}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={colors.mapCircle}
          strokeColor={colors.link}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      )}
      {line && (
        <Polyline
          coordinates={[toLatLng(line.from), toLatLng(line.to)]}
          strokeColor={colors.link}
          strokeWidth={LINE_STROKE_WIDTH}
          lineDashPattern={LINE_DASH_PATTERN}
        />
      )}
      {markers?.map(({ id, position, content, label, isOnTop, onPress }) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          coordinate={toLatLng(position)}
          anchor={CENTER_ANCHOR}
          zIndex={isOnTop ? 1 : 0}
          onPress={() => onPress?.()}
        >
          {/* Android draws a marker into a bitmap of its size, which would cut off the shadow. */}
          <View style={styles.marker}>{content}</View>
        </Marker>
      ))}
    </Fragment>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 }, marker: { padding: 8 } });
