import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useRequestOtp } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { limits } from '../../api/limits';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import type { RootScreenProps } from '../../navigation/types';
import { setServerError } from '../../utils/setServerError';
import { LegalLinks } from '../settings/LegalLinks';
import { HeroScreen } from './HeroScreen';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '' } });
  const requestOtp = useRequestOtp();

  const submit = form.handleSubmit(({ phone }) => {
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    requestOtp.mutate(phone, {
      onSuccess: challenge =>
        navigation.navigate('Code', {
          phone: challenge.phone,
          resendAfterSeconds: challenge.resend_after_seconds,
        }),
      onError(error) {
        // The number has a code already, as after a lost response or a restart of the app.
        if (hasErrorCode(error, 'otp_resend_too_soon')) {
          navigation.navigate('Code', { phone, resendAfterSeconds: 0 });
        } else {
          setServerError(form, error);
        }
      },
    });
  });

  return (
    <HeroScreen
      title={t('auth:welcome.title')}
      message={t('auth:welcome.body')}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth:welcome.phone')}
        prefix="+91"
        placeholder={t('auth:welcome.phonePlaceholder')}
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
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  trust: { justifyContent: 'center' },
  trustText: { flexShrink: 1 },
});
