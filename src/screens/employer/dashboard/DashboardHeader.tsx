import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Company } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { getLocalityAndCity } from '../../../utils/placeLabel';

export function DashboardHeader({ company }: { company?: Company }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="md"
      style={[styles.header, { paddingTop: insets.top + spacing.md }]}
    >
      <Row gap="md">
        {company ? (
          <Avatar
            name={company.name}
            imagePath={company.logo_url}
            shape="square"
          />
        ) : (
          <IconTile icon="office-building-outline" size={44} />
        )}
        <Column isFlexible>
          <Row gap="xs">
            <Text
              role="heading"
              variant="section"
              color="onPrimary"
              numberOfLines={1}
              style={styles.name}
            >
              {company?.name ?? t('common:tab.jobs')}
            </Text>
            {company?.status === 'verified' && (
              <View
                accessible
                role="img"
                aria-label={t('employer:status.verified.title')}
              >
                <Icon name="check-decagram" size={20} color="onPrimary" />
              </View>
            )}
          </Row>
          <Text variant="meta" color="onPrimary" numberOfLines={1}>
            {company && getLocalityAndCity(company.office_label)}
          </Text>
        </Column>
      </Row>
      <Row style={styles.totals}>
        <Total
          label={t('employer:dashboard.openJobs')}
          value={company && formatNumber(company.open_job_count)}
        />
        <Total
          label={t('employer:dashboard.toReview')}
          value={company && formatNumber(company.unreviewed_applicant_count)}
        />
        <Total
          label={t('employer:dashboard.feedback')}
          value={company?.feedback_score?.toFixed(1)}
        />
      </Row>
    </Column>
  );
}

function Total({ label, value = '–' }: { label: string; value?: string }) {
  const styles = useStyles();
  return (
    <Column accessible isFlexible style={styles.total}>
      <Text variant="title" color="onPrimary" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="meta" color="onPrimary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  header: { padding: spacing.lg, backgroundColor: colors.header },
  name: { flexShrink: 1 },
  totals: { alignItems: 'stretch' },
  total: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor:
      scheme === 'dark' ? colors.headerOverlay : colors.primaryPressed,
  },
}));
