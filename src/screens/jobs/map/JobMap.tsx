import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJobClusters } from '../../../api/clusters';
import type { JobFilters, SearchArea } from '../../../api/jobs';
import type { JobCluster } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { AppMap } from '../../../components/map/AppMap';
import {
  getCircleBounds,
  MAX_FIT_ZOOM,
  MIN_ZOOM,
} from '../../../components/map/camera';
import { HomeMarker } from '../../../components/map/markers';
import { useBottomClearance } from '../../../components/Screen';
import type { MapHandle, MapMarker, Viewport } from '../../../services/map';
import { sizes, spacing, useIsSmallScreen } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import {
  getPinPosition,
  getZoomTarget,
  toClusterView,
} from './clusterGeometry';
import { ClusterJobList } from './ClusterJobList';
import { ClusterMarker } from './ClusterMarker';
import { RequestStatus } from './RequestStatus';
import { SelectedJob } from './SelectedJob';
import { useClusterSelection } from './useClusterSelection';

/** From this zoom, fitting the bounds of a cluster would hardly separate its jobs. */
const LIST_ZOOM = MAX_FIT_ZOOM - 0.5;
/** Leaves room for the pins at the edge of a cluster, and for the buttons. */
const CLUSTER_SIDE_PADDING = 88;
/** The distance between the centre of the selected pin and the list below it. */
const PIN_CLEARANCE = 56;

function getClusterId({ job_id, bounds }: JobCluster): string {
  return job_id ?? `${bounds.south},${bounds.west}`;
}

/** The Map mode of Jobs Near Me. It fills its parent and runs under the tab bar. */
export function JobMap({
  area,
  filters,
}: {
  area: SearchArea;
  filters: JobFilters;
}) {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance() - spacing.sm;
  const isSmallScreen = useIsSmallScreen();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const search = { ...area, ...filters };
  const circle = {
    center: { lat: area.lat, lng: area.lng },
    radiusKm: area.radius_km,
  };
  const radiusBounds = getCircleBounds(circle);
  const query = useJobClusters(
    search,
    viewport && toClusterView(viewport, radiusBounds),
  );
  const clusters = query.data?.items ?? [];
  const zoom = viewport?.zoom ?? MIN_ZOOM;
  const { selected, select, clearSelection } = useClusterSelection(search);
  const isListOpen = selected !== undefined && !selected.job_id;

  function revealSelection(coveredHeight: number) {
    if (selected) {
      map.current?.reveal(selected, coveredHeight);
    }
  }

  function openCluster(cluster: JobCluster) {
    if (cluster.job_id || cluster.is_single_spot || zoom >= LIST_ZOOM) {
      select(cluster);
    } else {
      clearSelection();
      map.current?.fitBounds(getZoomTarget(cluster, zoom), {
        top: spacing.xxxl,
        right: CLUSTER_SIDE_PADDING,
        bottom: bottomClearance + spacing.xxxl,
        left: CLUSTER_SIDE_PADDING,
      });
    }
  }

  function toMarker(cluster: JobCluster): MapMarker {
    const id = getClusterId(cluster);
    const isSelected = selected !== undefined && id === getClusterId(selected);
    return {
      id,
      position: getPinPosition(cluster, clusters, circle.center, zoom),
      label: t('map:cluster', {
        count: cluster.job_count,
        salary: formatRupees(cluster.salary_max),
      }),
      content: <ClusterMarker cluster={cluster} isSelected={isSelected} />,
      isOnTop: isSelected,
      onPress: () => openCluster(cluster),
    };
  }

  const homeMarker = {
    id: 'home',
    position: circle.center,
    label: t('map:home'),
    content: <HomeMarker />,
  };
  return (
    <AppMap
      ref={map}
      isInteractive
      bounds={radiusBounds}
      padding={{
        top: spacing.lg,
        // On a small screen, the buttons would cover the pins at the edge of the circle.
        right: isSmallScreen ? sizes.touchTarget + spacing.lg : spacing.xl,
        bottom: bottomClearance,
        left: isSmallScreen ? spacing.lg : spacing.xl,
      }}
      circle={circle}
      markers={[homeMarker, ...clusters.map(toMarker)]}
      onViewportChange={setViewport}
      onPress={clearSelection}
      areControlsHidden={isListOpen}
      controls={
        <IconButton
          isRaised
          icon="crosshairs-gps"
          label={t('map:recenter')}
          onPress={() => map.current?.fitBounds(radiusBounds)}
        />
      }
      style={styles.map}
    >
      <View
        pointerEvents="box-none"
        onLayout={({ nativeEvent }) =>
          selected?.job_id &&
          revealSelection(bottomClearance + nativeEvent.layout.height)
        }
        style={[styles.footer, { bottom: bottomClearance }]}
      >
        {selected?.job_id && (
          <SelectedJob jobId={selected.job_id} onClose={clearSelection} />
        )}
        {!selected && !query.data && <RequestStatus query={query} />}
      </View>
      {isListOpen && (
        <ClusterJobList
          search={search}
          cluster={selected}
          onLayout={({ nativeEvent }) =>
            revealSelection(nativeEvent.layout.height + PIN_CLEARANCE)
          }
          onClose={clearSelection}
        />
      )}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { position: 'absolute', right: spacing.lg, left: spacing.lg },
});
