import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobDetail } from '../../../api/schema';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  getDisplayMinutes,
  getTravelModePhrase,
  travelModeIcons,
} from '../../../components/travelModes';
import { createStylesHook, radius, spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { CurrentCommutePrompt } from './CurrentCommutePrompt';
import { EstimateSheet } from './EstimateSheet';

/** The hours that this job would save a month or, when it saves none, the hours that it would take. */
export function CommuteSection({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { commute } = detail.card;
  const monthly = detail.monthly_commute;
  if (!commute || !monthly) {
    return null;
  }

  const trip = t('jobs:commute.trip', {
    minutes: getDisplayMinutes(commute),
    mode: getTravelModePhrase(t, commute.travel_mode),
  });
  const count = Math.max(
    1,
    Math.round(monthly.hours_saved ?? monthly.travel_hours),
  );
  const isSaving = monthly.hours_saved !== undefined;
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.card}>
        <View style={styles.ring} />
        <Row gap="md">
          <View style={styles.icon}>
            <Icon
              name={
                isSaving ? 'clock-fast' : travelModeIcons[commute.travel_mode]
              }
              color="onPrimary"
            />
          </View>
          <Column isFlexible>
            <Text variant="cardTitle" color="onPrimary">
              {isSaving ? t('jobs:commute.hoursSaved', { count }) : trip}
            </Text>
            <Text variant="meta" color="onPrimary">
              {isSaving
                ? t('jobs:commute.comparison', {
                    trip,
                    minutes: monthly.current_commute_minutes,
                  })
                : t('jobs:commute.travelHours', { count })}
            </Text>
          </Column>
        </Row>
        <Row isSpread isWrapping gap="xs" style={styles.footer}>
          <Text variant="meta" color="onPrimary">
            {monthly.cost_inr > 0
              ? t('jobs:commute.cost', {
                  amount: formatRupees(monthly.cost_inr),
                })
              : t('jobs:commute.noCost')}
          </Text>
          <Row gap="xs">
            <Text variant="metaStrong" color="onPrimary">
              {t('jobs:estimate.title')}
            </Text>
            <Icon name="information-outline" size={16} color="onPrimary" />
          </Row>
        </Row>
      </Touchable>
      <CurrentCommutePrompt />
      <EstimateSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 130,
    height: 130,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.headerRing,
  },
  icon: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
  },
  footer: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.headerRing,
  },
}));
