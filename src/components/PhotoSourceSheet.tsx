import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { ImageFile, ImageSource } from '../services/types';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { useAfterHidden } from './useAfterHidden';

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
  const { closeThen, onHidden } = useAfterHidden(sheetProps.onClose);

  async function pickImage(source: ImageSource) {
    const result = await imagePicker.pickImage(source);
    if (result.outcome === 'picked') {
      onPick(result.file);
    } else if (result.outcome !== 'cancelled') {
      toast.showError(t(`pickers:photo.${source}.${result.outcome}`));
    }
  }

  return (
    <Sheet {...sheetProps} onHidden={onHidden}>
      <Column>
        <ListRow
          icon="camera-outline"
          title={t('pickers:photo.camera.title')}
          onPress={() => closeThen(() => pickImage('camera'))}
        />
        <ListRow
          icon="image-outline"
          title={t('pickers:photo.gallery.title')}
          onPress={() => closeThen(() => pickImage('gallery'))}
        />
        {onRemove && (
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={t('pickers:photo.remove')}
            onPress={() => closeThen(onRemove)}
          />
        )}
      </Column>
    </Sheet>
  );
}
