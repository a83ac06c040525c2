import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api/connection';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { OfflineReason } from '../../../components/WriteButton';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { formatPhone } from '../../../utils/format';
import { useDialer } from '../../../utils/useDialer';
import { listForwardStages } from './stageOptions';
import type { ApplicantProps } from './useApplicantActions';

/** Call, Reject and the next stage, each only when it is possible. */
export function ApplicantButtons({ application, actions }: ApplicantProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { applicant, allowed_stages } = application;
  const nextStage = listForwardStages(application).at(0);
  if (!applicant?.phone && !nextStage) {
    return null;
  }
  return (
    <Column gap="xs">
      <Row style={styles.buttons}>
        {applicant?.phone ? (
          <CallButton
            name={applicant.name}
            phone={applicant.phone}
            isWide={!nextStage}
          />
        ) : null}
        {allowed_stages.includes('rejected') && (
          <Button
            variant="neutral"
            label={t('hiring:move.rejected')}
            isDisabled={!isOnline}
            onPress={() => actions.selectStage(application, 'rejected')}
            style={styles.reject}
          />
        )}
        {nextStage && (
          <Button
            label={t(`hiring:move.${nextStage}`)}
            isDisabled={!isOnline}
            isBusy={actions.isSaving(application)}
            onPress={() => actions.selectStage(application, nextStage)}
            style={styles.wide}
          />
        )}
      </Row>
      {nextStage && <OfflineReason />}
    </Column>
  );
}

interface CallButtonProps {
  name: string;
  phone: string;
  isWide: boolean;
}

function CallButton({ name, phone, isWide }: CallButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDialer = useDialer();
  return (
    <Touchable
      aria-label={t('hiring:call.label', { name })}
      onPress={() => openDialer(phone)}
      style={[styles.call, isWide && styles.wide]}
    >
      <Icon name="phone-outline" size={20} color="link" />
      {isWide && (
        <Text variant="label" color="link">
          {formatPhone(phone)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  buttons: { alignItems: 'stretch' },
  reject: { minWidth: 76, maxWidth: '36%' },
  wide: { flex: 1 },
  call: {
    minWidth: sizes.button,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.link,
  },
}));
