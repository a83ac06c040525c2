import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequestOtp } from '../../api/account';
import { limits } from '../../api/limits';
import { ErrorMessage } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { ScreenFrame } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { setServerError } from '../../utils/setServerError';
import { LegalLinks } from '../settings/LegalLinks';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues: { phone: '' } });
  const requestOtp = useRequestOtp();

  const submit = form.handleSubmit(({ phone }) =>
    requestOtp.mutate(phone, {
      onSuccess: challenge =>
        navigation.navigate('Code', {
          phone: challenge.phone,
          resendAfterSeconds: challenge.resend_after_seconds,
        }),
      onError: error => setServerError(form, error),
    }),
  );

  return (
    <ScreenFrame hasColoredHeader>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <Column
          gap="lg"
          style={[styles.form, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <Column gap="xs">
            <Text role="heading" variant="display">
              {t('auth:welcome.title')}
            </Text>
            <Text color="textSecondary">{t('auth:welcome.body')}</Text>
          </Column>
          <FormTextField
            control={form.control}
            name="phone"
            label={t('auth:welcome.phone')}
            prefix="+91"
            keyboardType="phone-pad"
            autoComplete="tel"
            maxLength={limits.ShortInput.maxLength}
            onSubmitEditing={() => submit()}
          />
          <ErrorMessage message={form.formState.errors.root?.message} />
          <WriteButton
            label={t('auth:welcome.submit')}
            isBusy={requestOtp.isPending}
            onPress={submit}
          />
          <Column gap="xs">
            <Row gap="xs" style={styles.trust}>
              <Icon name="shield-check" size={16} color="success" />
              <Text variant="metaMedium" style={styles.trustText}>
                {t('auth:welcome.trust')}
              </Text>
            </Row>
            <Text variant="meta" color="textSecondary" isCentered>
              {t('auth:welcome.consent')}
            </Text>
            <LegalLinks />
          </Column>
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  trust: { justifyContent: 'center' },
  trustText: { flexShrink: 1 },
});
