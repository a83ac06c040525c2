import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A short credit that opens to name every data source. */
export function MapCredit() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      <Text
        variant="meta"
        color="textSecondary"
        style={[styles.text, isExpanded && styles.expandedText]}
      >
        {t(isExpanded ? 'map:credit.full' : 'map:credit.short')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  text: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.mapLand,
  },
  expandedText: {
    padding: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
  },
}));
