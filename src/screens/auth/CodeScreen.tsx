import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { useVerifyOtp } from '../../api/account';
import { ApiError } from '../../api/errors';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/ErrorMessage';
import { IconTile } from '../../components/IconTile';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import type { RootScreenProps } from '../../navigation/types';
import { useIsSmallScreen } from '../../theme';
import { formatPhone } from '../../utils/format';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeScreen({ navigation, route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { phone, resendAfterSeconds } = route.params;
  const isSmallScreen = useIsSmallScreen();
  const input = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const verifyOtp = useVerifyOtp();

  function clearCode() {
    input.current?.clear();
    setCode('');
  }

  function verifyCode(fullCode: string) {
    verifyOtp.mutate(
      { phone, code: fullCode },
      {
        // After a lost connection, the same code can be sent again.
        onError: error => error instanceof ApiError && clearCode(),
      },
    );
  }

  function changeCode(newCode: string) {
    // A seventh digit is dropped, and must not use up an attempt with the same six.
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verifyCode(newCode);
    } else {
      verifyOtp.reset();
    }
  }

  function restartEntry() {
    clearCode();
    verifyOtp.reset();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <WriteButton
          label={t('auth:code.submit')}
          isBusy={verifyOtp.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScrollContent isForm>
        <Column gap="md" style={styles.heading}>
          <IconTile
            icon="message-lock-outline"
            size={isSmallScreen ? 64 : 96}
          />
          <Text role="heading" variant="title" isCentered>
            {t('auth:code.title')}
          </Text>
          <Column style={styles.heading}>
            <Text color="textSecondary" isCentered>
              {t('auth:code.sentTo')}
            </Text>
            <Row gap="xs">
              <Text variant="cardTitle">{formatPhone(phone)}</Text>
              <Button
                variant="text"
                label={t('common:action.change')}
                onPress={navigation.goBack}
              />
            </Row>
          </Column>
        </Column>
        <Column gap="sm">
          <CodeInput
            ref={input}
            hasError={verifyOtp.error instanceof ApiError}
            onChange={changeCode}
          />
          <RequestError error={verifyOtp.error} />
          <ResendButton
            phone={phone}
            delaySeconds={resendAfterSeconds}
            onResent={restartEntry}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
