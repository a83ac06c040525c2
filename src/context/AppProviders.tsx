import type { ReactNode } from 'react';

import { SplashScreen } from '../screens/auth/SplashScreen';
import type { Services } from '../services/types';
import { ApiProvider } from './ApiProvider';
import { PendingLinkProvider } from './PendingLinkContext';
import { PreferencesProvider } from './PreferencesContext';
import { ServicesContext } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ToastProvider } from './ToastContext';

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return (
    <ServicesContext value={services}>
      <PreferencesProvider fallback={<SplashScreen />}>
        <ToastProvider>
          <SessionProvider fallback={<SplashScreen />}>
            <PendingLinkProvider>
              <ApiProvider>{children}</ApiProvider>
            </PendingLinkProvider>
          </SessionProvider>
        </ToastProvider>
      </PreferencesProvider>
    </ServicesContext>
  );
}
