import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook, radius, spacing } from '../../theme';
import { Wordmark } from '../auth/Wordmark';

export function AboutBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useServices();
  return (
    <Column gap="xs" style={styles.banner}>
      <Wordmark size={36} />
      <Text variant="bodyMedium" color="onPrimary" isCentered>
        {t('auth:welcome.title')}
      </Text>
      <Text variant="meta" color="onPrimary">
        {t('settings:about.version', { version: appVersion })}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radius.tabBar,
    backgroundColor: colors.primary,
  },
}));
