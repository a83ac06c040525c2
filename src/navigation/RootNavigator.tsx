import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { View } from 'react-native';

import { useAccount } from '../api/account';
import type { User } from '../api/schema';
import { QueryView } from '../components/QueryView';
import { useSession } from '../context/SessionContext';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { SeekerOnboardingScreen } from '../screens/onboarding/SeekerOnboardingScreen';
import { createStylesHook, useTheme } from '../theme';
import { AccountEffects } from './AccountEffects';
import { renderEmployerScreens } from './employerScreens';
import { renderProfileScreens } from './profileScreens';
import { RootStack } from './RootStack';
import { renderSeekerScreens } from './seekerScreens';
import { renderArticleScreen, renderSettingsScreens } from './settingsScreens';
import { renderWalletScreens } from './walletScreens';

const screenOptions = {
  headerShown: false,
  // From iOS 26, any swipe to the right would go back, also one that starts on a slider or a map.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const { token } = useSession();
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.page },
      }}
      documentTitle={{ enabled: false }}
    >
      <View style={styles.page}>
        {token ? <AccountStack /> : <SignInStack />}
      </View>
    </NavigationContainer>
  );
}

function SignInStack() {
  return (
    <RootStack.Navigator screenOptions={screenOptions}>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="Code" component={CodeScreen} />
      {renderArticleScreen()}
    </RootStack.Navigator>
  );
}

function AccountStack() {
  const account = useAccount();
  return (
    <QueryView query={account} skeleton={<SplashScreen />}>
      {user => (
        <>
          <RootStack.Navigator screenOptions={screenOptions}>
            {renderAccountScreens(user)}
            {renderSettingsScreens()}
          </RootStack.Navigator>
          {user.is_onboarded && <AccountEffects role={user.role} />}
        </>
      )}
    </QueryView>
  );
}

/** The state of the account selects the screens, so an unfinished sign-up resumes where it stopped. */
function renderAccountScreens(user: User) {
  switch (user.role) {
    case 'seeker':
      return user.is_onboarded ? (
        <>
          {renderSeekerScreens()}
          {renderProfileScreens()}
          {renderWalletScreens()}
        </>
      ) : (
        <RootStack.Screen
          name="SeekerOnboarding"
          component={SeekerOnboardingScreen}
        />
      );
    case 'employer':
      return renderEmployerScreens(user);
    default:
      return (
        <RootStack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      );
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  // The states of AccountStack show before any navigator paints a background.
  page: { flex: 1, backgroundColor: colors.page },
}));
