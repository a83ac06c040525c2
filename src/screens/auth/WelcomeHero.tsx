import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Rings } from '../../components/Rings';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  createStylesHook,
  radius,
  shadows,
  spacing,
  useIsSmallScreen,
} from '../../theme';
import { LanguageButton } from './LanguageButton';
import { Wordmark } from './Wordmark';

const EXAMPLE_JOBS = [
  {
    name: 'cashier',
    icon: 'storefront',
    distance: '0.8',
    position: { left: '6%', top: '8%' },
  },
  {
    name: 'support',
    icon: 'headset',
    distance: '3.0',
    position: { right: '6%', bottom: '10%' },
  },
  {
    name: 'delivery',
    icon: 'moped',
    distance: '1.5',
    position: { right: '6%', top: '16%' },
  },
  {
    name: 'accounts',
    icon: 'calculator-variant',
    distance: '2.1',
    position: { left: '6%', bottom: '18%' },
  },
] as const;

const ILLUSTRATION_HEIGHT_PER_JOB_PAIR = 125;
const MIN_HOME_SIZE = 44;
const HOME_ICON_RATIO = 0.55;

export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const [illustrationHeight, setIllustrationHeight] = useState(0);
  const visibleJobCount =
    2 * Math.floor(illustrationHeight / ILLUSTRATION_HEIGHT_PER_JOB_PAIR);
  const homeSize = Math.min(
    illustrationHeight - spacing.xl,
    isSmallScreen ? 56 : 72,
  );
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <Row isSpread style={styles.topRow}>
        <Wordmark size={24} />
        <LanguageButton />
      </Row>
      <View
        aria-hidden
        style={styles.illustration}
        onLayout={event =>
          setIllustrationHeight(event.nativeEvent.layout.height)
        }
      >
        <Rings />
        {homeSize >= MIN_HOME_SIZE && (
          <View style={[styles.home, { width: homeSize, height: homeSize }]}>
            <Icon
              name="home-heart"
              size={Math.round(homeSize * HOME_ICON_RATIO)}
              color="primary"
            />
          </View>
        )}
        {EXAMPLE_JOBS.slice(0, visibleJobCount).map(job => (
          <Row key={job.name} style={[styles.job, job.position]}>
            <IconTile icon={job.icon} size={32} />
            <View>
              <Text variant="metaStrong" allowFontScaling={false}>
                {t(`auth:welcome.example.${job.name}`)}
              </Text>
              <Text
                variant="meta"
                color="textSecondary"
                allowFontScaling={false}
              >
                {t('common:km', { distance: job.distance })}
              </Text>
            </View>
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: colors.primary,
  },
  topRow: { zIndex: 1, paddingHorizontal: spacing.xl },
  illustration: {
    flexGrow: 1,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  home: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.floating,
  },
  job: {
    position: 'absolute',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
