import { useTranslation } from 'react-i18next';

import { ListSection, SwitchRow } from '../../components/ListRow';

interface DiscoverableSwitchProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function DiscoverableSwitch(props: DiscoverableSwitchProps) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <SwitchRow
        {...props}
        icon={props.value ? 'eye-outline' : 'eye-off-outline'}
        title={t('profile:discoverable.title')}
        hint={t('profile:discoverable.hint')}
      />
    </ListSection>
  );
}
