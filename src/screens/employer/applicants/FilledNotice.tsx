import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDialog } from '../../../components/useDialog';
import { spacing } from '../../../theme';
import { CloseJobDialog } from '../shared/EndJobDialogs';

/** Offers to close an open job that has a hire for every opening. */
export function FilledNotice({ job }: { job: Job }) {
  const { t } = useTranslation();
  const dialog = useDialog<Job>();
  const isFilled =
    job.status === 'open' && job.stage_counts.hired >= job.openings;
  return (
    <>
      {isFilled && (
        <View style={styles.notice}>
          <Notice
            icon="check-circle-outline"
            tone="success"
            message={t('employer:job.filled')}
          >
            <Button
              variant="secondary"
              label={t('employer:action.close')}
              onPress={() => dialog.open(job)}
            />
          </Notice>
        </View>
      )}
      {dialog.subject && (
        <CloseJobDialog job={dialog.subject} {...dialog.modalProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
