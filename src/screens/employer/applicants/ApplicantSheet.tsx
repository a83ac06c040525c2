import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { RequestError } from '../../../components/ErrorMessage';
import { Sheet } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { DialogProps } from '../../../components/useDialog';
import { WriteButton } from '../../../components/WriteButton';
import { getApplicantName } from './applicantName';

export interface ApplicantDialogProps extends DialogProps {
  application: Application;
}

interface ApplicantSheetProps extends ApplicantDialogProps {
  title: string;
  /** The request that onSubmit sends. */
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** A form about one application, under the names of its applicant and job. */
export function ApplicantSheet({
  application,
  mutation,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  children,
  ...sheetProps
}: ApplicantSheetProps) {
  const { t } = useTranslation();
  const { applicant, job } = application;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <RequestError error={mutation.error} />
          <WriteButton
            label={submitLabel}
            isDisabled={isSubmitDisabled}
            isBusy={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Row gap="md">
        <Avatar name={applicant?.name ?? ''} imagePath={applicant?.photo_url} />
        <Column isFlexible>
          <Text variant="label">{getApplicantName(t, application)}</Text>
          <Text variant="meta" color="textSecondary">
            {job.title}
          </Text>
        </Column>
      </Row>
      {children}
    </Sheet>
  );
}
