import { useTranslation } from 'react-i18next';

import { useApply } from '../../api/applications';
import { useIsOnline } from '../../api/connection';
import { useDeclineInvite } from '../../api/invites';
import type { Invite } from '../../api/schema';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { OfflineReason } from '../../components/WriteButton';
import { useToast } from '../../context/ToastContext';
import { createStylesHook, radius, spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { SeekerJobCard } from '../jobs/SeekerJobCard';

export function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const isOnline = useIsOnline();
  const apply = useApply(invite.job_id);
  const decline = useDeclineInvite();
  // An answered invite stays on screen until the list has reloaded.
  const isAccepting = apply.isPending || apply.isSuccess;
  const isDeclining = decline.isPending || decline.isSuccess;

  function acceptInvite() {
    apply.mutate(undefined, {
      onSuccess: () => toast.showSuccess(t('applications:sent')),
      onError: toast.showError,
    });
  }

  function declineInvite() {
    decline.mutate(invite.id, {
      onSuccess: () => toast.showSuccess(t('applications:invite.declined')),
      onError: toast.showError,
    });
  }

  return (
    <Column gap="sm" style={styles.invite}>
      <Row gap="xs" style={styles.heading}>
        <Icon name="email-open-outline" size={16} color="onTint" />
        <Text variant="metaStrong" color="onTint">
          {t('applications:invite.received', {
            age: formatTimeAgo(t, invite.created_at),
          })}
        </Text>
      </Row>
      {invite.job && <SeekerJobCard job={invite.job} />}
      <Row isWrapping style={styles.actions}>
        <Button
          variant="neutral"
          label={t('applications:invite.decline')}
          isBusy={isDeclining}
          isDisabled={!isOnline || isAccepting}
          onPress={declineInvite}
          style={styles.decline}
        />
        <Button
          label={t('applications:invite.accept')}
          isBusy={isAccepting}
          isDisabled={!isOnline || isDeclining}
          onPress={acceptInvite}
          style={styles.accept}
        />
      </Row>
      <OfflineReason />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The job card keeps its full width, which its badges need in large text.
  invite: {
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  heading: { paddingHorizontal: spacing.md },
  actions: { paddingHorizontal: spacing.sm },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 2 },
}));
