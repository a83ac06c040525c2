import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Modal, type ModalProps } from './Modal';
import { Row } from './Stack';
import { Text } from './Text';

interface SheetProps extends ModalProps {
  title: string;
  subtitle?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  footer,
  children,
  ...modalProps
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal {...modalProps} position="bottom">
      <View
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={styles.handle} />
        <Row style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="meta" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon="close"
            label={t('common:action.close')}
            onPress={modalProps.onClose}
          />
        </Row>
        <KeyboardScrollView contentContainerStyle={styles.content}>
          {children}
        </KeyboardScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
