import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useSetCompanyLogo } from '../../../api/company';
import { useIsOnline } from '../../../api/connection';
import type { Company } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../context/ToastContext';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';

export const LOGO_SIZE = 68;

export function CompanyLogoButton({ company }: { company: Company }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const toast = useToast();
  const isOnline = useIsOnline();
  const setLogo = useSetCompanyLogo();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('employer:logo.change')}
        aria-busy={setLogo.isPending}
        disabled={!isOnline || setLogo.isPending}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Avatar
          name={company.name}
          imagePath={company.logo_url}
          shape="square"
          size={LOGO_SIZE}
        />
        <View style={styles.badge}>
          {setLogo.isPending ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={14} color="onPrimary" />
          )}
        </View>
      </Touchable>
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={t('employer:logo.title')}
        onClose={() => setIsChoosing(false)}
        onPick={file => setLogo.mutate(file, { onError: toast.showError })}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { marginRight: spacing.xs },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
