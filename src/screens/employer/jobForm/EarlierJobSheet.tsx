import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/schema';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { useAfterHidden } from '../../../components/useAfterHidden';
import type { DialogProps } from '../../../components/useDialog';

interface EarlierJobSheetProps extends DialogProps {
  /** The job that a request with a lost response created. */
  job: Job;
  onUpdate(): void;
  onKeepBoth(): void;
}

/** Asks whether the form corrects an earlier job or describes another one. */
export function EarlierJobSheet({
  job,
  onUpdate,
  onKeepBoth,
  ...modalProps
}: EarlierJobSheetProps) {
  const { t } = useTranslation();
  const { closeThen, onHidden } = useAfterHidden(modalProps.onClose);
  return (
    <Sheet
      {...modalProps}
      onHidden={onHidden}
      title={t('employer:form.earlierJob.title')}
      subtitle={t('employer:form.earlierJob.body', { title: job.title })}
    >
      <Column>
        {job.status !== 'closed' && (
          <ListRow
            icon="pencil-outline"
            title={t('employer:form.earlierJob.update')}
            hint={t(`employer:form.earlierJob.updateHint.${job.status}`)}
            onPress={() => closeThen(onUpdate)}
          />
        )}
        <ListRow
          icon="content-copy"
          title={t('employer:form.earlierJob.keepBoth')}
          hint={t('employer:form.earlierJob.keepBothHint')}
          onPress={() => closeThen(onKeepBoth)}
        />
      </Column>
    </Sheet>
  );
}
