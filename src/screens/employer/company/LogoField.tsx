import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { radius } from '../../../theme';
import type { CompanyValues } from './companyValues';

/** Holds the logo of a company that does not exist yet. */
export function LogoField({ control }: { control: Control<CompanyValues> }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { value, onChange } = useController({ control, name: 'logo' }).field;
  const removeLogo = () => onChange(null);
  // The system may delete the picker's temporary file while the app is closed.
  const thumbnail = value && (
    <Image
      accessible
      role="img"
      aria-label={t('employer:logo.title')}
      source={{ uri: value.uri }}
      onError={removeLogo}
      style={styles.thumbnail}
    />
  );
  return (
    <>
      <ListRow
        icon={value ? 'image-check-outline' : 'image-plus-outline'}
        tone={value ? 'success' : 'info'}
        title={t(value ? 'employer:logo.chosen' : 'employer:logo.add')}
        hint={t('employer:logo.hint')}
        accessory={thumbnail}
        onPress={() => setIsChoosing(true)}
      />
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={t('employer:logo.title')}
        onClose={() => setIsChoosing(false)}
        onPick={onChange}
        onRemove={value ? removeLogo : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radius.card },
});
