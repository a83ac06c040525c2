import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJobDetail } from '../../../api/jobs';
import { IconButton } from '../../../components/IconButton';
import { spacing, useIsSmallScreen } from '../../../theme';
import { SeekerJobCard } from '../SeekerJobCard';
import { RequestStatus } from './RequestStatus';

/** The card of a tapped pin. It reads the job's detail, which the feed has cached for offline use. */
export function SelectedJob({
  jobId,
  onClose,
}: {
  jobId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const detail = useJobDetail(jobId);
  return (
    <>
      <View style={styles.close}>
        <IconButton
          isRaised
          icon="close"
          label={t('common:action.close')}
          onPress={onClose}
        />
      </View>
      {detail.data ? (
        <SeekerJobCard job={detail.data.card} isCompact={isSmallScreen} />
      ) : (
        <RequestStatus query={detail} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start', marginBottom: spacing.sm },
});
