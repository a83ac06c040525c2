import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, spacing, useTheme } from '../theme';

export interface ModalProps {
  isVisible: boolean;
  /** Called for the scrim, Android Back and the screen reader's escape gesture. */
  onClose(): void;
  /** Called once the modal has left the screen. iOS can present the next modal or picker only then. */
  onHidden?(): void;
  children: ReactNode;
}

/** The only user of react-native-modal. Screens use Sheet or ConfirmDialog. */
export function Modal({
  isVisible,
  onClose,
  onHidden,
  position,
  children,
}: ModalProps & { position: 'bottom' | 'center' }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : durationsMs.medium;
  // On iOS, onModalHide fires before the view controller is dismissed. Android has no onDismiss.
  const hiddenEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <NativeModal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      {...{ [hiddenEventName]: () => onHidden?.() }}
      // A KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
      onModalWillShow={Keyboard.dismiss}
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      deviceWidth={width}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles[position]}
      >
        {children}
      </KeyboardAvoidingView>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
