import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetCompanyLogo } from '../../../api/company';
import { useIsOnline } from '../../../api/connection';
import type { Company } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { CameraBadge } from '../../../components/CameraBadge';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../context/ToastContext';
import { spacing } from '../../../theme';

export const LOGO_SIZE = 68;

export function CompanyLogoButton({ company }: { company: Company }) {
  const { t } = useTranslation();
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
        <CameraBadge isBusy={setLogo.isPending} />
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

const styles = StyleSheet.create({ button: { marginRight: spacing.xs } });
