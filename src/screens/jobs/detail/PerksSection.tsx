import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { getPerkIcon, getPerkLabel } from '../../../components/perks';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Section } from './Section';

export function PerksSection({ perks }: { perks: string[] }) {
  const { t } = useTranslation();
  if (perks.length === 0) {
    return null;
  }
  return (
    <Section title={t('jobs:detail.perks')}>
      <Row isWrapping gap="md">
        {perks.map(perk => (
          <Row key={perk} style={styles.perk}>
            <IconTile icon={getPerkIcon(perk)} size={32} />
            <Text style={styles.perkLabel}>{getPerkLabel(t, perk)}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  perk: { flexBasis: '45%', flexGrow: 1 },
  perkLabel: { flex: 1 },
});
