import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { OfflineReason } from '../../../components/WriteButton';
import { FormErrorSummary } from '../shared/FormErrorSummary';
import type { useJobForm } from './useJobForm';

export function JobFormFooter({
  control,
  isPublished,
  savingStatus,
  saveDraft,
  publishJob,
}: ReturnType<typeof useJobForm>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <FormErrorSummary
        control={control}
        labels={{
          title: t('employer:form.title'),
          description: t('employer:form.description'),
          openings: t('employer:form.openings'),
          skills: t('employer:form.skills'),
          salary_min: t('employer:form.salaryMin'),
          salary_max: t('employer:form.salaryMax'),
          perks: t('employer:form.perks'),
        }}
      />
      <Row style={styles.buttons}>
        {!isPublished && (
          <Button
            variant="secondary"
            label={t('employer:form.saveDraft')}
            isDisabled={!isOnline || savingStatus === 'open'}
            isBusy={savingStatus === 'draft'}
            onPress={saveDraft}
            style={styles.secondary}
          />
        )}
        <Button
          label={t(
            isPublished ? 'employer:form.saveChanges' : 'employer:form.publish',
          )}
          isDisabled={!isOnline || savingStatus === 'draft'}
          isBusy={savingStatus === 'open'}
          onPress={publishJob}
          style={styles.primary}
        />
      </Row>
      <OfflineReason />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
