import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { MAX_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

/** A short credit that opens to name every data source. */
export function MapCredit({ corner }: { corner: 'topLeft' | 'bottomRight' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.target, styles[corner]]}
    >
      <Text
        variant="meta"
        color="textSecondary"
        // The short form stays small, so that it covers few pins.
        maxFontSizeMultiplier={isExpanded ? MAX_FONT_SCALE : 1}
        style={[styles.text, isExpanded && styles.expandedText]}
      >
        {t(isExpanded ? 'map:credit.full' : 'map:credit.short')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The maximum width keeps the full credit clear of the zoom buttons.
  target: {
    position: 'absolute',
    maxWidth: '76%',
    minHeight: sizes.touchTarget,
  },
  topLeft: { top: spacing.sm, left: spacing.sm },
  bottomRight: {
    right: spacing.sm,
    bottom: spacing.xs,
    justifyContent: 'flex-end',
  },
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
