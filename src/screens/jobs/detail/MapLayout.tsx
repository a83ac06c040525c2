import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { JobDetail, Profile } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { CommuteMap } from '../../../components/map/CommuteMap';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, spacing } from '../../../theme';
import { getLocality } from '../../../utils/placeLabel';
import { getHome } from '../getHome';
import { SaveJobButton } from '../SaveJobButton';
import { ShareJobButton } from './ShareJobButton';

const MAP_HEIGHT = 200;

/** The scroll offsets between which the toolbar turns opaque. */
const FILL_FADE_OFFSETS = [60, 130];
/** The title appears after the fill, so that it never overlaps the labels of the map. */
const TITLE_FADE_OFFSETS = [130, 170];

interface MapLayoutProps {
  detail: JobDetail;
  profile?: Profile;
  isUnderStatusBar: boolean;
  children: ReactNode;
}

/** Scrolls the map and children under a toolbar, which turns opaque as the map leaves. */
export function MapLayout({
  detail,
  profile,
  isUnderStatusBar,
  children,
}: MapLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const topInset = isUnderStatusBar ? insets.top : 0;
  const job = detail.card;

  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const fillFadeIn = useFadeIn(scrollOffset, FILL_FADE_OFFSETS);
  const titleFadeIn = useFadeIn(scrollOffset, TITLE_FADE_OFFSETS);

  return (
    <>
      <Row style={[styles.toolbar, { paddingTop: topInset + spacing.sm }]}>
        <Animated.View style={[styles.toolbarFill, fillFadeIn]} />
        <IconButton
          isRaised
          icon="chevron-left"
          label={t('common:action.back')}
          onPress={navigation.goBack}
        />
        <Animated.View aria-hidden style={[styles.title, titleFadeIn]}>
          <Text variant="label" numberOfLines={2}>
            {job.title}
          </Text>
        </Animated.View>
        <SaveJobButton isRaised job={job} />
        {job.status === 'open' && <ShareJobButton detail={detail} />}
      </Row>
      <Animated.ScrollView
        onScroll={trackScroll}
        scrollEventThrottle={16}
        // Touches in a sheet pass through this view, which would spend the first one on closing the keyboard.
        keyboardShouldPersistTaps="handled"
      >
        <CommuteMap
          home={getHome(profile)}
          captions={{
            home: profile?.home_label && getLocality(profile.home_label),
            workplace: getLocality(job.location_label),
          }}
          workplace={{ lat: job.lat, lng: job.lng }}
          topInset={topInset + spacing.xxxl}
          style={{ height: topInset + MAP_HEIGHT }}
        />
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </Animated.ScrollView>
    </>
  );
}

function useFadeIn(scrollOffset: SharedValue<number>, fadeOffsets: number[]) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), fadeOffsets, [0, 1], 'clamp'),
  }));
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  toolbarFill: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
