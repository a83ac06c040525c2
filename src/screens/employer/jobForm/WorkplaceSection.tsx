import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import type { Company } from '../../../api/schema';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { FormSection } from '../shared/FormSection';
import { WorkplacePicker } from '../shared/WorkplacePicker';
import { type JobFieldsProps, parseOpenings } from './jobValues';

const OPENINGS_PRESETS = ['1', '2', '5', '10'];

export function WorkplaceSection({
  control,
  company,
}: JobFieldsProps & { company: Company }) {
  const { t } = useTranslation();
  const workplace = useController({ control, name: 'workplace' }).field;
  return (
    <FormSection icon="map-marker-outline" title={t('employer:form.where')}>
      <WorkplacePicker
        label={t('employer:form.workplace')}
        company={company}
        value={workplace.value}
        onChange={workplace.onChange}
      />
      <OpeningsField control={control} />
    </FormSection>
  );
}

function OpeningsField({ control }: JobFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'openings',
    rules: {
      validate: text =>
        parseOpenings(text) !== undefined ||
        t('employer:form.openingsInvalid', limits.Openings),
    },
  });
  return (
    <Column gap="sm">
      <TextField
        ref={field.ref}
        label={t('employer:form.openings')}
        keyboardType="number-pad"
        selectTextOnFocus
        maxLength={limits.ShortInput.maxLength}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Row isWrapping role="radiogroup">
        {OPENINGS_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            icon="account-outline"
            label={preset}
            isSelected={preset === field.value}
            onPress={() => field.onChange(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}
