import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import type { ImageFile } from '../../../services/types';

interface LogoFieldProps {
  value?: ImageFile;
  onChange(file: ImageFile | undefined): void;
}

/** Holds the logo of a company that does not exist yet. */
export function LogoField({ value, onChange }: LogoFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={value ? 'image-check-outline' : 'image-plus-outline'}
        tone={value ? 'success' : 'info'}
        title={t(value ? 'employer:logo.chosen' : 'employer:logo.add')}
        hint={t('employer:logo.hint')}
        onPress={() => setIsChoosing(true)}
      />
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={t('employer:logo.title')}
        onClose={() => setIsChoosing(false)}
        onPick={onChange}
        onRemove={value && (() => onChange(undefined))}
      />
    </>
  );
}
