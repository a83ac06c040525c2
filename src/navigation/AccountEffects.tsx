import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveEvents } from '../api/liveEvents';
import type { User } from '../api/schema';
import { useLanguageSync } from '../api/settings';
import { usePendingLink } from '../context/PendingLinkContext';
import { useToast } from '../context/ToastContext';

/** What runs for an onboarded user on every screen. Render it after the navigator, which must be ready for it. */
export function AccountEffects({ role }: Pick<User, 'role'>) {
  useLiveEvents();
  useLanguageSync();
  usePendingLinkNavigation(role);
  return null;
}

function usePendingLinkNavigation(role: User['role']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { link, clearLink } = usePendingLink();

  useEffect(() => {
    if (!link) {
      return;
    }
    clearLink();
    if (link.jobId && role === 'seeker') {
      navigation.navigate('JobDetail', { jobId: link.jobId });
    } else if (link.jobId) {
      toast.showInfo(t('notifications:seekerLinkOnly'));
    }
  }, [link, clearLink, role, navigation, toast, t]);
}
