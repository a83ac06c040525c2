import { type ComponentType, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createStylesHook,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../theme';
import { Field, type FieldProps } from './Field';
import { useFocusTracking } from './KeyboardScrollView';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  ref?: Ref<TextInput>;
  /** Replaces TextInput, for example with a masked input. */
  Input?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  prefix,
  Input = TextInput,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const tracking = useFocusTracking();
  return (
    <Field
      ref={tracking.fieldRef}
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View style={styles.box}>
        {prefix ? (
          <View style={styles.prefix}>
            <Text variant="cardTitle" color="onTint">
              {prefix}
            </Text>
          </View>
        ) : null}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            tracking.onFocus();
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            tracking.onBlur();
            onBlur?.(event);
          }}
          {...inputProps}
        />
        <View
          style={[
            styles.border,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  // The border is an overlay, so that its width can change without moving the text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  focused: { borderWidth: 2, borderColor: colors.link },
  invalid: { borderWidth: 2, borderColor: colors.error },
  prefix: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.tint,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
