import { useTranslation } from 'react-i18next';

import type { Talent } from '../../../api/schema';
import { useInviteTalent } from '../../../api/talent';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { createStylesHook, radius, sizes } from '../../../theme';

interface InviteButtonProps {
  talent: Talent;
  jobId: string;
}

export function InviteButton({ talent, jobId }: InviteButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const invite = useInviteTalent();

  if (talent.has_applied || talent.is_invited) {
    return (
      <Row aria-live="polite" style={styles.status}>
        <Icon name="check" size={20} color="success" />
        <Text variant="label" color="success">
          {t(
            talent.has_applied
              ? 'hiring:talent.applied'
              : 'hiring:talent.invited',
          )}
        </Text>
      </Row>
    );
  }
  return (
    <WriteButton
      label={t('hiring:talent.invite')}
      isBusy={invite.isPending}
      onPress={() =>
        invite
          .mutateAsync({ job_id: jobId, seeker_id: talent.user_id })
          .catch(toast.showError)
      }
    />
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  status: {
    minHeight: sizes.button,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tones.success.fill,
  },
}));
