import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import { useSetProfilePhoto } from '../../api/profile';
import type { Profile } from '../../api/schema';
import { Avatar } from '../../components/Avatar';
import { CameraBadge } from '../../components/CameraBadge';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Touchable } from '../../components/Touchable';
import { useToast } from '../../context/ToastContext';
import type { ImageFile } from '../../services/types';
import { createStylesHook, radius, useIsSmallScreen } from '../../theme';

/** The seeker's avatar, as a button that changes or removes the photo. */
export function ProfilePhoto({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const setPhoto = useSetProfilePhoto();
  const title = t(
    profile.photo_url ? 'profile:photo.change' : 'profile:photo.add',
  );

  function openSheet() {
    if (isOnline) {
      setIsChoosing(true);
    } else {
      toast.showError(t('common:offline.writeDisabled'));
    }
  }

  function savePhoto(file: ImageFile | null) {
    setPhoto.mutate(file, {
      onSuccess: () =>
        toast.showSuccess(
          t(file ? 'profile:photo.saved' : 'profile:photo.removed'),
        ),
      onError: toast.showError,
    });
  }

  return (
    <>
      <Touchable
        aria-label={title}
        aria-busy={setPhoto.isPending}
        disabled={setPhoto.isPending}
        onPress={openSheet}
        style={styles.frame}
      >
        <Avatar
          name={profile.name}
          imagePath={profile.photo_url}
          size={isSmallScreen ? 56 : 72}
        />
        <CameraBadge isBusy={setPhoto.isPending} />
      </Touchable>
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={title}
        onClose={() => setIsChoosing(false)}
        onPick={savePhoto}
        onRemove={profile.photo_url ? () => savePhoto(null) : undefined}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
}));
