import { useTranslation } from 'react-i18next';

import type { RecruiterContact } from '../../api/schema';
import { Button, type ButtonProps } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatPhone } from '../../utils/format';

interface CallRecruiterButtonProps extends Pick<ButtonProps, 'style'> {
  recruiter: RecruiterContact;
}

export function CallRecruiterButton({
  recruiter,
  style,
}: CallRecruiterButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();

  async function callRecruiter() {
    if ((await links.openUrl(`tel:${recruiter.phone}`)) === 'unavailable') {
      toast.showError(
        t('applications:callUnavailable', {
          phone: formatPhone(recruiter.phone),
        }),
      );
    }
  }

  return (
    <Button
      variant="secondary"
      icon="phone-outline"
      label={t('applications:call')}
      onPress={callRecruiter}
      style={style}
    />
  );
}
