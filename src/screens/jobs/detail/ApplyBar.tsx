import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApplication, useApply } from '../../../api/applications';
import type { JobDetail } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { OfflineReason, WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { WithdrawButton } from './WithdrawButton';

/** The footer of Job Detail: Apply, or the state of the application with Withdraw. */
export function ApplyBar({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const apply = useApply(detail.card.id);

  if (detail.application_id) {
    return <AppliedBar applicationId={detail.application_id} />;
  }
  if (detail.card.status === 'closed') {
    return (
      <Button
        variant="secondary"
        label={t('applications:openJobs')}
        onPress={() =>
          navigation.navigate('SeekerTabs', { screen: 'Jobs' }, { pop: true })
        }
      />
    );
  }
  return (
    <WriteButton
      label={t('jobs:detail.apply')}
      isBusy={apply.isPending}
      onPress={() =>
        apply.mutate(undefined, {
          onSuccess: () => toast.showSuccess(t('applications:sent')),
          onError: toast.showError,
        })
      }
    />
  );
}

function AppliedBar({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const application = useApplication(applicationId).data;
  const stage = application?.stage;
  const hasEnded = stage === 'withdrawn' || stage === 'rejected';
  const color = hasEnded ? 'textSecondary' : 'success';
  return (
    <>
      <Row>
        {application && <WithdrawButton application={application} />}
        <Row
          accessible
          role="button"
          aria-disabled
          style={[styles.status, hasEnded && styles.endedStatus]}
        >
          {!hasEnded && <Icon name="check-circle" size={20} color={color} />}
          <Text variant="label" color={color}>
            {hasEnded ? t(`common:stage.${stage}`) : t('jobs:card.applied')}
          </Text>
        </Row>
      </Row>
      {application?.allowed_stages.includes('withdrawn') && <OfflineReason />}
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  status: {
    flexGrow: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tones.success.fill,
  },
  endedStatus: { backgroundColor: tones.neutral.fill },
}));
