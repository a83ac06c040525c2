import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../../components/MoneyField';
import { FormSection } from '../shared/FormSection';
import type { JobFieldsProps } from './jobValues';
import { PerkPicker } from './PerkPicker';

export function PaySection({ control }: JobFieldsProps) {
  const { t } = useTranslation();

  return (
    <FormSection icon="currency-inr" title={t('employer:form.pay')}>
      <MoneyField
        control={control}
        name="salary_min"
        label={t('employer:form.salaryMin')}
      />
      <MoneyField
        control={control}
        name="salary_max"
        label={t('employer:form.salaryMax')}
      />
      <PerkPicker control={control} />
    </FormSection>
  );
}
