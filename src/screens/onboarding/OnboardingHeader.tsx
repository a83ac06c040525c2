import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignOut } from '../../api/account';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { createStylesHook, radius, spacing } from '../../theme';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { type Step, steps } from './useOnboarding';

interface OnboardingHeaderProps {
  step: Step;
  /** Also handles Android Back. Without it, the header offers to sign out. */
  onBack?(): void;
}

export function OnboardingHeader({ step, onBack }: OnboardingHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmSignOut = () => setIsConfirming(true);
  const stepIndex = steps.indexOf(step);

  useAndroidBack(onBack);

  return (
    <View>
      <ScreenHeader
        title={t('onboarding:progress', {
          step: stepIndex + 1,
          stepCount: steps.length,
        })}
        onBack={onBack ?? confirmSignOut}
        action={
          !onBack && (
            <IconButton
              icon="logout"
              color="textSecondary"
              label={t('common:action.signOut')}
              onPress={confirmSignOut}
            />
          )
        }
      />
      <Row aria-hidden style={styles.progress}>
        {steps.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="logout"
        title={t('settings:signOut.title')}
        message={t('onboarding:signOut.body')}
        confirmLabel={t('common:action.signOut')}
        isDestructive
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  reached: { backgroundColor: colors.link },
}));
