import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import { useTalentCounts } from '../../../api/talent';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import type { Position } from '../../../utils/geo';

interface NearbyPeopleProps {
  position: Position;
  skills: string[];
}

/** Shows how many discoverable people with one of skills live near position. */
export function NearbyPeople({ position, skills }: NearbyPeopleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lat, lng } = position;
  const { data: counts, error } = useTalentCounts({ lat, lng, skills });
  return (
    <Column gap="xs" style={styles.panel}>
      <Text variant="metaMedium" color="onTint">
        {error ? getErrorMessage(error) : t('employer:form.nearby')}
      </Text>
      <Row>
        <PeopleCount distance={5} count={counts?.within_5_km} />
        <PeopleCount distance={10} count={counts?.within_10_km} />
      </Row>
    </Column>
  );
}

function PeopleCount({
  distance,
  count,
}: {
  distance: number;
  count?: number;
}) {
  const { t } = useTranslation();
  return (
    <Column accessible isFlexible>
      <Text variant="title" color="onTint">
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Text variant="meta" color="onTint">
        {t('employer:form.within', { distance })}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
