import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job, JobStatus } from '../../../api/schema';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import type { Tone } from '../../../theme';
import { getLocality } from '../../../utils/placeLabel';
import { CloseJobDialog, DeleteDraftDialog } from './EndJobDialogs';
import { useOpenTalentSearch } from './useOpenTalentSearch';

type JobAction = 'edit' | 'duplicate' | 'findPeople' | 'close' | 'delete';

const actionsByStatus: Record<JobStatus, JobAction[]> = {
  draft: ['edit', 'duplicate', 'delete'],
  open: ['edit', 'duplicate', 'findPeople', 'close'],
  closed: ['duplicate'],
};

const actionRows: Record<JobAction, { icon: IconName; tone?: Tone }> = {
  edit: { icon: 'pencil-outline' },
  duplicate: { icon: 'content-copy' },
  findPeople: { icon: 'account-search-outline' },
  close: { icon: 'briefcase-off-outline', tone: 'error' },
  delete: { icon: 'trash-can-outline', tone: 'error' },
};

/** The menu of job and the confirmation that may follow it. It opens on mount; unmount it in onFinish. */
export function JobActions({ job, onFinish }: { job: Job; onFinish(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTalentSearch = useOpenTalentSearch();
  const [modal, setModal] = useState<'menu' | 'close' | 'delete'>('menu');
  const [isVisible, setIsVisible] = useState(true);
  const [selectedAction, setSelectedAction] = useState<JobAction>();
  const modalProps = { isVisible, onClose: () => setIsVisible(false) };

  function runSelectedAction() {
    if (selectedAction === 'close' || selectedAction === 'delete') {
      setModal(selectedAction);
      setIsVisible(true);
      return;
    }
    onFinish();
    if (selectedAction === 'findPeople') {
      openTalentSearch(job.id);
    } else if (selectedAction) {
      navigation.navigate('EditJob', {
        jobId: job.id,
        isDuplicate: selectedAction === 'duplicate',
      });
    }
  }

  if (modal !== 'menu') {
    const Dialog = modal === 'close' ? CloseJobDialog : DeleteDraftDialog;
    return <Dialog {...modalProps} job={job} onHidden={onFinish} />;
  }
  return (
    <Sheet
      {...modalProps}
      title={job.title}
      subtitle={getLocality(job.location_label)}
      onHidden={runSelectedAction}
    >
      <Column>
        {actionsByStatus[job.status].map(action => (
          <ListRow
            key={action}
            {...actionRows[action]}
            title={t(`employer:action.${action}`)}
            hint={t(`employer:actionHint.${action}`)}
            onPress={() => {
              setSelectedAction(action);
              setIsVisible(false);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
