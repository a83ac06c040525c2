import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { createRequiredContext } from '../utils/createRequiredContext';
import { type AccountStorage, createAccountStorage } from './accountStorage';
import { useServices } from './ServicesContext';

interface Session {
  /** Null while signed out. */
  token: string | null;
  accountStorage: AccountStorage;
  startSession(token: string): Promise<void>;
  /** Removes the token and all cached data of the account. */
  endSession(): Promise<void>;
}

const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

export { useSession };

export function SessionProvider({
  fallback,
  children,
}: {
  fallback: ReactNode;
  children: ReactNode;
}) {
  const { tokenStore, storage } = useServices();
  const [token, setToken] = useState<string | null>();
  const activeToken = useRef(token);

  useEffect(() => {
    tokenStore.getToken().then(setToken, () => setToken(null));
  }, [tokenStore]);

  useEffect(() => {
    activeToken.current = token;
  }, [token]);

  const session = useMemo<Session | null>(() => {
    if (token === undefined) {
      return null;
    }
    const accountStorage = createAccountStorage(storage);
    return {
      token,
      accountStorage,
      async startSession(newToken) {
        await accountStorage.destroy();
        await tokenStore.setToken(newToken);
        setToken(newToken);
      },
      async endSession() {
        // A late 401 for an earlier token must not end the current session.
        if (token === null || activeToken.current !== token) {
          return;
        }
        await Promise.allSettled([
          tokenStore.clearToken(),
          accountStorage.destroy(),
        ]);
        setToken(null);
      },
    };
  }, [token, tokenStore, storage]);

  return session ? (
    <SessionContext value={session}>{children}</SessionContext>
  ) : (
    fallback
  );
}
