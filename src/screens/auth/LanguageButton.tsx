import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { LanguageSheet } from '../../components/LanguageSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePreferences } from '../../context/PreferencesContext';
import { languageNames } from '../../i18n';
import { createStylesHook, radius, sizes, spacing } from '../../theme';

export function LanguageButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('common:language')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="translate" size={18} />
        <Text variant="bodyMedium">{languageNames[language]}</Text>
      </Touchable>
      <LanguageSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
