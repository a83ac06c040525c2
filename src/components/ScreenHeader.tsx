import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** A control at the right end. */
  action?: ReactNode;
}

/** The header of a pushed screen: Back and a centred title. */
export function ScreenHeader({
  title,
  subtitle,
  action,
  onBack,
}: HeaderProps & { subtitle?: string; onBack?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="xs"
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <IconButton
        icon="chevron-left"
        label={t('common:action.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="cardTitle" isCentered numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="meta"
            color="textSecondary"
            isCentered
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The header of a tab: a large title. */
export function TabHeader({ title, action }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.tabHeader, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.tabTitle}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  tabHeader: { paddingHorizontal: spacing.lg },
  // As high as an action, so that the title stays in place from tab to tab.
  tabTitle: { flex: 1, minHeight: sizes.button, justifyContent: 'center' },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
