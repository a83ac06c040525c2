import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardScrollView } from '../../components/KeyboardScrollView';
import { ScreenFrame } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing, useIsSmallScreen } from '../../theme';
import { WelcomeHero } from './WelcomeHero';

interface HeroScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The layout of Welcome and the role choice. The illustration takes the height that children leave. */
export function HeroScreen({ title, message, children }: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  return (
    <ScreenFrame hasColoredHeader>
      <KeyboardScrollView bounces={false}>
        <WelcomeHero />
        <Column
          gap={isSmallScreen ? 'md' : 'lg'}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Column gap="xs">
            <Text role="heading" variant={isSmallScreen ? 'title' : 'display'}>
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          {children}
        </Column>
      </KeyboardScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
