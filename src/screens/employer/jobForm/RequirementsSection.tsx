import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { SkillPicker } from '../../../components/SkillPicker';
import { Stepper } from '../../../components/Stepper';
import { FormSection } from '../shared/FormSection';
import type { JobFieldsProps } from './jobValues';
import { NearbyPeople } from './NearbyPeople';

export function RequirementsSection({
  control,
  isVerified,
}: JobFieldsProps & { isVerified: boolean }) {
  const { t } = useTranslation();
  const workplace = useWatch({ control, name: 'workplace' });
  const experience = useController({ control, name: 'min_experience' }).field;
  const { field: skills, fieldState } = useController({
    control,
    name: 'skills',
    rules: { required: t('employer:form.skillsMissing') },
  });
  return (
    <FormSection icon="account-check-outline" title={t('employer:form.who')}>
      <SkillPicker
        label={t('employer:form.skills')}
        value={skills.value}
        onChange={skills.onChange}
        error={fieldState.error?.message}
      />
      {isVerified && skills.value.length > 0 && (
        <NearbyPeople position={workplace} skills={skills.value} />
      )}
      <Stepper
        label={t('employer:form.experience')}
        range={limits.ExperienceYears}
        formatValue={count => t('common:years', { count })}
        value={experience.value}
        onChange={experience.onChange}
      />
    </FormSection>
  );
}
