import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits';
import { FormTextField } from '../../components/FormTextField';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow, ListSection } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { EmailField, NameField } from '../profile/form/ContactFields';
import type { ProfileFormValues } from '../profile/form/profileForm';
import {
  ExperienceField,
  JobTypesField,
  SalaryField,
  SkillsField,
} from '../profile/form/WorkFields';

export function WorkStep() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <>
      <NameField />
      <SkillsField />
      <ExperienceField />
      <SalaryField />
      <JobTypesField />
      <Column gap="md">
        <CollapsedField
          name="email"
          icon="email-outline"
          title={t('onboarding:work.addEmail')}
        >
          <EmailField />
        </CollapsedField>
        <CollapsedField
          name="referrer_code"
          icon="gift-outline"
          title={t('onboarding:work.addReferralCode')}
        >
          <FormTextField
            control={control}
            name="referrer_code"
            label={t('onboarding:work.referralCode')}
            hint={t('onboarding:work.referralCodeHint')}
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={limits.ShortInput.maxLength}
          />
        </CollapsedField>
      </Column>
    </>
  );
}

interface CollapsedFieldProps {
  name: 'email' | 'referrer_code';
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** Shows one row in place of an optional field, until it is tapped or the field has a value. */
function CollapsedField({ name, icon, title, children }: CollapsedFieldProps) {
  const value = useWatch<ProfileFormValues>({ name });
  const [isExpanded, setIsExpanded] = useState(false);
  if (value && !isExpanded) {
    setIsExpanded(true);
  }
  return isExpanded ? (
    children
  ) : (
    <ListSection>
      <ListRow
        icon={icon}
        title={title}
        accessory={<Icon name="plus" color="link" />}
        onPress={() => setIsExpanded(true)}
      />
    </ListSection>
  );
}
