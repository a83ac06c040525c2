import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStylesHook, radius, spacing } from '../theme';
import { Button } from './Button';
import { RequestError } from './ErrorMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Modal, type ModalProps } from './Modal';
import { Column } from './Stack';
import { Text } from './Text';
import { WriteButton } from './WriteButton';

interface ConfirmDialogProps extends Omit<ModalProps, 'children'> {
  icon: IconName;
  title: string;
  /** The consequence, in one sentence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  /** The write that onConfirm starts. The dialog shows its progress and failure, and blocks it offline. */
  mutation?: { isPending: boolean; error: unknown };
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  mutation,
  ...modalProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ConfirmButton = mutation ? WriteButton : Button;
  return (
    <Modal {...modalProps} position="center">
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="sm" style={styles.heading}>
            <IconTile
              icon={icon}
              size={60}
              isRound
              tone={isDestructive ? 'error' : 'info'}
            />
            <Text role="heading" variant="section" isCentered>
              {title}
            </Text>
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
            <RequestError error={mutation?.error} />
          </Column>
          <ConfirmButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={mutation?.isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common:action.cancel')}
            variant="text"
            onPress={modalProps.onClose}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md },
  heading: { alignItems: 'center', marginBottom: spacing.lg },
}));
