import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { type DeepLink, parseDeepLink } from '../navigation/deepLink';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'pendingLink';

/** The last link that opened the app. It waits, also across restarts, until the user has signed in and onboarded. */
interface PendingLink {
  link: DeepLink | null;
  clearLink(): void;
}

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLink>('PendingLinkContext');

export { usePendingLink };

/** Returns the referral code of the pending link, for onboarding to fill in. */
export function usePendingReferralCode(): string | undefined {
  return usePendingLink().link?.referralCode;
}

/** Without storage the link still works until the app closes, so the user is not told. */
const ignoreStorageError = () => null;

export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { links, storage } = useServices();
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function acceptUrl(url: string | null) {
      const parsedLink = url && parseDeepLink(url);
      if (parsedLink) {
        setLink(parsedLink);
        storage.setItem(STORAGE_KEY, url).catch(ignoreStorageError);
      }
    }
    links
      .getInitialUrl()
      .then(async url =>
        acceptUrl(
          url ?? (await storage.getItem(STORAGE_KEY).catch(ignoreStorageError)),
        ),
      );
    return links.subscribe(acceptUrl);
  }, [links, storage]);

  const pendingLink = useMemo<PendingLink>(
    () => ({
      link,
      clearLink() {
        setLink(null);
        storage.removeItem(STORAGE_KEY).catch(ignoreStorageError);
      },
    }),
    [link, storage],
  );

  return (
    <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>
  );
}
