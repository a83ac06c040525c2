import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListedJobs } from '../../../api/companyJobs';
import type { Company } from '../../../api/schema';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import {
  LocationPicker,
  type PickedLocation,
} from '../../../components/LocationPicker';
import { Row } from '../../../components/Stack';
import { getLocality } from '../../../utils/placeLabel';
import { getOffice, getWorkplace, isSamePosition } from './locations';

const MAX_OPTION_COUNT = 6;

interface WorkplacePickerProps {
  label: string;
  company: Company;
  value: PickedLocation;
  onChange(location: PickedLocation): void;
}

/** Returns the office, then the other localities where company has jobs. */
function useKnownWorkplaces(company: Company): PickedLocation[] {
  const jobs = useListedJobs();
  return [getOffice(company), ...jobs.map(getWorkplace)]
    .filter(
      (location, index, all) =>
        index === all.findIndex(other => other.label === location.label),
    )
    .slice(0, MAX_OPTION_COUNT);
}

/** Picks the office or a known branch with one tap, or any other position with a pin. */
export function WorkplacePicker({
  label,
  company,
  value,
  onChange,
}: WorkplacePickerProps) {
  const { t } = useTranslation();
  const options = useKnownWorkplaces(company);
  const [isPinRequested, setIsPinRequested] = useState(false);
  const selectedOption = isPinRequested
    ? undefined
    : options.find(option => isSamePosition(option, value));

  // A GPS fix or the name of a pin can arrive after an option was chosen, and must not replace it.
  const hasSelectedOption = useRef(false);
  useEffect(() => {
    hasSelectedOption.current = selectedOption !== undefined;
  }, [selectedOption]);

  function changePin(location: PickedLocation) {
    if (!hasSelectedOption.current) {
      onChange(location);
    }
  }

  return (
    <>
      <Field label={label} hint={selectedOption?.label}>
        <Row isWrapping role="radiogroup">
          {options.map((option, index) => (
            <Chip
              key={option.label}
              role="radio"
              icon={index === 0 ? 'office-building-outline' : 'store-outline'}
              label={
                index === 0
                  ? t('employer:workplace.office')
                  : getLocality(option.label)
              }
              isSelected={option === selectedOption}
              onPress={() => {
                setIsPinRequested(false);
                onChange(option);
              }}
            />
          ))}
          <Chip
            role="radio"
            icon="map-marker-plus-outline"
            label={t('employer:workplace.other')}
            isSelected={!selectedOption}
            onPress={() => setIsPinRequested(true)}
          />
        </Row>
      </Field>
      {!selectedOption && (
        <LocationPicker
          kind="workplace"
          autoFocus={isPinRequested}
          value={value}
          onChange={changePin}
        />
      )}
    </>
  );
}
