import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CloseJobButton } from './CloseJobButton';
import { EarlierJobSheet } from './EarlierJobSheet';
import { JobFormFooter } from './JobFormFooter';
import { JobPreview } from './JobPreview';
import { PaySection } from './PaySection';
import { RequirementsSection } from './RequirementsSection';
import { RoleSection } from './RoleSection';
import { type JobFormProps, useJobForm } from './useJobForm';
import { WorkplaceSection } from './WorkplaceSection';

export function JobForm(props: JobFormProps) {
  const { company, mode, source } = props;
  const { t } = useTranslation();
  const jobForm = useJobForm(props);
  const { control, draft, earlierJobDialog } = jobForm;
  const earlier = earlierJobDialog.subject;
  const workplaceSection = (
    <WorkplaceSection control={control} company={company} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t(`employer:form.heading.${mode}`)} />}
      footer={<JobFormFooter {...jobForm} />}
    >
      <ScrollContent>
        {draft.isRestored && (
          <Notice icon="history" message={t('employer:form.restored')}>
            <Button
              variant="text"
              label={t('employer:form.startOver')}
              onPress={draft.discardDraft}
              style={styles.startOver}
            />
          </Notice>
        )}
        {/* A duplicate is usually for another branch, so its workplace comes first. */}
        {mode === 'duplicate' && workplaceSection}
        <RoleSection control={control} />
        {mode !== 'duplicate' && workplaceSection}
        <RequirementsSection
          control={control}
          isVerified={company.status === 'verified'}
        />
        <PaySection control={control} />
        <JobPreview control={control} company={company} />
        {mode === 'edit' && source && <CloseJobButton job={source} />}
      </ScrollContent>
      {earlier && (
        <EarlierJobSheet
          {...earlierJobDialog.modalProps}
          job={earlier.job}
          onUpdate={() => jobForm.updateEarlierJob(earlier.job, earlier.status)}
          onKeepBoth={() => jobForm.saveSeparateJob(earlier.status)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  startOver: {
    alignSelf: 'flex-start',
    marginVertical: -8,
    paddingHorizontal: 0,
  },
});
