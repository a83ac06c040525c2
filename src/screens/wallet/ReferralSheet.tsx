import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Referral } from '../../api/schema';
import { Button } from '../../components/Button';
import { ReportSheet } from '../../components/ReportSheet';
import { Sheet } from '../../components/Sheet';
import { Timeline } from '../../components/Timeline';
import { useAfterHidden } from '../../components/useAfterHidden';
import { listReferralSteps } from './progressSteps';
import { getRefereeName } from './ReferralRow';

interface ReferralSheetProps {
  referral: Referral;
  isVisible: boolean;
  onClose(): void;
}

/** The progress of one referral, and the way to report it. */
export function ReferralSheet({ referral, ...sheetProps }: ReferralSheetProps) {
  const { t } = useTranslation();
  const { closeThen, onHidden } = useAfterHidden(sheetProps.onClose);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        title={getRefereeName(t, referral)}
        onHidden={onHidden}
      >
        <Timeline steps={listReferralSteps(t, referral)} />
        <Button
          variant="text"
          icon="flag-outline"
          label={t('wallet:report')}
          onPress={() => closeThen(() => setIsReporting(true))}
        />
      </Sheet>
      <ReportSheet
        isVisible={isReporting}
        subjectType="referral"
        subjectId={referral.id}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
