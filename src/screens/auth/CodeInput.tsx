import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { useFocusTracking } from '../../components/KeyboardScrollView';
import {
  createStylesHook,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { toLatinDigits } from '../../utils/digits';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  ref: RefObject<OtpInputRef | null>;
  hasError: boolean;
  onChange(code: string): void;
}

export function CodeInput({ ref, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const tracking = useFocusTracking();
  return (
    <View ref={tracking.fieldRef}>
      <OtpInput
        ref={ref}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.link}
        type="numeric"
        onTextChange={onChange}
        onFocus={tracking.onFocus}
        onBlur={tracking.onBlur}
        textInputProps={{
          'aria-label': t('auth:code.label'),
          // The library would drop a pasted "123 456" or Devanagari digits.
          maxLength: undefined,
          onChangeText: text =>
            ref.current?.setValue(toLatinDigits(text).replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: hasError
            ? { ...styles.box, ...styles.invalid }
            : styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.field,
    borderRadius: radius.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  digit: { ...typography.title, color: colors.text },
}));
