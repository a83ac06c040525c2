import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Company } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import type { PickedLocation } from '../../../components/LocationPicker';
import { RadiusSlider } from '../../../components/RadiusSlider';
import { Sheet } from '../../../components/Sheet';
import { SkillPicker } from '../../../components/SkillPicker';
import { WorkplacePicker } from '../shared/WorkplacePicker';

export interface SearchCriteria {
  center: PickedLocation;
  radiusKm: number;
  skills: string[];
}

export type CriteriaPart = 'area' | 'skills';

interface CriteriaSheetProps {
  part: CriteriaPart;
  company: Company;
  initialCriteria: SearchCriteria;
  onFinish(criteria: SearchCriteria): void;
}

/** Edits one part of a talent search. It opens on mount; unmount it in onFinish. */
export function CriteriaSheet({
  part,
  company,
  initialCriteria,
  onFinish,
}: CriteriaSheetProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [center, setCenter] = useState(initialCriteria.center);
  const [radiusKm, setRadiusKm] = useState(initialCriteria.radiusKm);
  const [skills, setSkills] = useState(initialCriteria.skills);
  const closeSheet = () => setIsVisible(false);
  return (
    <Sheet
      isVisible={isVisible}
      title={t(`hiring:talent.edit.${part}`)}
      onClose={closeSheet}
      onHidden={() => onFinish({ center, radiusKm, skills })}
      footer={<Button label={t('hiring:talent.show')} onPress={closeSheet} />}
    >
      {part === 'area' ? (
        <>
          <Field label={t('hiring:talent.radius', { radiusKm })}>
            <RadiusSlider value={radiusKm} onChange={setRadiusKm} />
          </Field>
          <WorkplacePicker
            label={t('hiring:talent.center')}
            company={company}
            value={center}
            onChange={setCenter}
          />
        </>
      ) : (
        <SkillPicker
          label={t('employer:form.skills')}
          value={skills}
          onChange={setSkills}
        />
      )}
    </Sheet>
  );
}
