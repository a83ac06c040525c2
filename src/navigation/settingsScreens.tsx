import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RootStack } from './RootStack';

/** Help, privacy, terms and About, which can also be read before signing in. */
export function renderArticleScreen() {
  return <RootStack.Screen name="Article" component={ArticleScreen} />;
}

/** The screens that both roles have. */
export function renderSettingsScreens() {
  return (
    <>
      <RootStack.Screen name="Notifications" component={NotificationsScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {renderArticleScreen()}
    </>
  );
}
