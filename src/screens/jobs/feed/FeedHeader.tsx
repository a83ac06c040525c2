import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Profile } from '../../../api/schema';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { NotificationBell } from '../../../components/NotificationBell';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  createStylesHook,
  radius,
  sizes,
  spacing,
  useIsSmallScreen,
} from '../../../theme';
import { getLocalityAndCity } from '../../../utils/placeLabel';

interface FeedHeaderProps {
  profile?: Profile;
  /** The search bar. */
  children?: ReactNode;
}

export function FeedHeader({ profile, children }: FeedHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const localityAndCity = getLocalityAndCity(profile?.home_label ?? '');

  function openSavedJobs() {
    navigation.navigate('SeekerTabs', {
      screen: 'Applications',
      params: { section: 'saved' },
    });
  }

  return (
    <Column
      gap="md"
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <Row>
        <Touchable
          accessibilityHint={t('jobs:empty.changeHome')}
          onPress={() => navigation.navigate('EditHome')}
          style={styles.home}
        >
          {!isSmallScreen && (
            <View style={styles.homeIcon}>
              <Icon name="home-map-marker" color="onPrimary" />
            </View>
          )}
          <Column isFlexible>
            <Row gap="xs">
              <Text
                variant="cardTitle"
                color="onPrimary"
                numberOfLines={1}
                style={styles.homeLabel}
              >
                {localityAndCity || t('jobs:feed.title')}
              </Text>
              <Icon name="chevron-down" size={18} color="onPrimary" />
            </Row>
            {profile?.home_lat !== undefined && (
              <Text variant="meta" color="onPrimary" numberOfLines={1}>
                {t('jobs:feed.radius', { radius: profile.radius_km })}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          isRaised
          icon="heart-outline"
          label={t('jobs:feed.savedJobs')}
          onPress={openSavedJobs}
        />
        <NotificationBell />
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { padding: spacing.lg, backgroundColor: colors.header },
  home: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  homeIcon: {
    padding: 9,
    borderRadius: radius.card,
    backgroundColor: colors.headerOverlay,
  },
  homeLabel: { flexShrink: 1 },
}));
