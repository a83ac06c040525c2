import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Stage, StageCounts } from '../../../api/schema';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { stageTones } from '../../../components/StageBadge';
import { MAX_TAB_FONT_SCALE, Text } from '../../../components/Text';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/format';

const CIRCLE_SIZE = 40;

const funnelStages = [
  'applied',
  'shortlisted',
  'interview_scheduled',
  'offered',
] as const;

const badgeStages = ['interviewed', 'rejected', 'withdrawn'] as const;

/** Shows the number of applicants at each stage but `hired`. */
export function StageFunnel({ counts }: { counts: StageCounts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedStages = badgeStages.filter(stage => counts[stage] > 0);
  return (
    <Column gap="md">
      <Row gap="xs" style={styles.funnel}>
        <View style={styles.line} />
        {funnelStages.map(stage => (
          <StageCount key={stage} stage={stage} count={counts[stage]} />
        ))}
      </Row>
      {usedStages.length > 0 && (
        <Row isWrapping gap="xs">
          {usedStages.map(stage => (
            <Badge
              key={stage}
              label={t(`hiring:stage.${stage}`)}
              suffix={formatNumber(counts[stage])}
              tone={stageTones[stage]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

function StageCount({ stage, count }: { stage: Stage; count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { text, fill } = tones[stageTones[stage]];
  const isEmpty = count === 0;
  return (
    <Column gap="xs" style={styles.stage}>
      <View
        style={[
          styles.circle,
          !isEmpty && { borderColor: text, backgroundColor: fill },
        ]}
      >
        <Text
          variant="label"
          color="textSecondary"
          style={!isEmpty && { color: text }}
        >
          {formatNumber(count)}
        </Text>
      </View>
      <Text
        variant="meta"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
      >
        {t(`hiring:stage.${stage}`)}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  funnel: { alignItems: 'flex-start', marginHorizontal: -spacing.sm },
  line: {
    position: 'absolute',
    top: CIRCLE_SIZE / 2,
    left: '12.5%',
    right: '12.5%',
    height: 1,
    backgroundColor: colors.divider,
  },
  // A long label takes width from the short ones.
  stage: { flexGrow: 1, flexShrink: 1, minWidth: '20%', alignItems: 'center' },
  circle: {
    minWidth: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
