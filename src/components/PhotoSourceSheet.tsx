import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { ImageFile, ImageSource } from '../services/types';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  onPick(file: ImageFile): void;
  /** Pass only while there is an image to remove. */
  onRemove?(): void;
}

/** Offers the camera and the gallery, and explains it when either cannot be opened. */
export function PhotoSourceSheet({
  onPick,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const toast = useToast();
  const pendingSource = useRef<ImageSource>(undefined);

  function selectSource(source: ImageSource) {
    pendingSource.current = source;
    sheetProps.onClose();
  }

  async function openPendingSource() {
    const source = pendingSource.current;
    pendingSource.current = undefined;
    if (!source) {
      return;
    }
    const result = await imagePicker.pickImage(source);
    if (result.outcome === 'picked') {
      onPick(result.file);
    } else if (result.outcome !== 'cancelled') {
      toast.showError(t(`pickers:photo.${source}.${result.outcome}`));
    }
  }

  return (
    <Sheet {...sheetProps} onHidden={openPendingSource}>
      <Column>
        <ListRow
          icon="camera-outline"
          title={t('pickers:photo.camera.title')}
          onPress={() => selectSource('camera')}
        />
        <ListRow
          icon="image-outline"
          title={t('pickers:photo.gallery.title')}
          onPress={() => selectSource('gallery')}
        />
        {onRemove && (
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('pickers:photo.remove')}
            onPress={() => {
              sheetProps.onClose();
              onRemove();
            }}
          />
        )}
      </Column>
    </Sheet>
  );
}
