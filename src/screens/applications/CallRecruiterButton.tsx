import { useTranslation } from 'react-i18next';

import type { RecruiterContact } from '../../api/schema';
import { Button, type ButtonProps } from '../../components/Button';
import { useDialer } from '../../utils/useDialer';

interface CallRecruiterButtonProps extends Pick<ButtonProps, 'style'> {
  recruiter: RecruiterContact;
}

export function CallRecruiterButton({
  recruiter,
  style,
}: CallRecruiterButtonProps) {
  const { t } = useTranslation();
  const openDialer = useDialer();
  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      label={t('applications:call')}
      onPress={() => openDialer(recruiter.phone)}
      style={style}
    />
  );
}
