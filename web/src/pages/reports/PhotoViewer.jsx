import { ActionIcon, Loader, Modal, Stack } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { BlobImage, PhotoPlaceholder, usePhotoBlob } from './PhotoImage';
import classes from './photos.module.css';

/** Shows the thumbnail until the full photo has arrived. */
function FullPhoto({ photo, label }) {
  const { t } = useLocale();
  const thumbnailQuery = usePhotoBlob(photo, 'thumbnail');
  const fullQuery = usePhotoBlob(photo, 'full');
  const blob = fullQuery.data ?? thumbnailQuery.data;

  return (
    <Stack flex={1} miw={0} gap="sm">
      <div className={classes.stage}>
        {blob && <BlobImage blob={blob} alt={label} className={classes.fullPhoto} />}
        {!blob && (fullQuery.isLoading ? <Loader color="gray" /> : <PhotoPlaceholder photo={photo} />)}
      </div>
      {fullQuery.error && (
        <Notice
          tone="danger"
          message={describeError(t, fullQuery.error)}
          actionLabel={t('actions.retry')}
          onAction={fullQuery.refetch}
        />
      )}
    </Stack>
  );
}

/** Open while mounted. The arrow keys go through the photos, and past the last to the first. */
export function PhotoViewer({ photos, initialIndex, onClose }) {
  const { t } = useLocale();
  const [stepCount, setStepCount] = useState(initialIndex);
  const photo = photos.at(stepCount % photos.length);
  const label = t('reportPhotos.open', { number: photos.indexOf(photo) + 1, total: photos.length });
  const showPrevious = () => setStepCount(stepCount - 1);
  const showNext = () => setStepCount(stepCount + 1);
  useFocusRestore();
  useHotkeys([
    ['ArrowLeft', showPrevious],
    ['ArrowRight', showNext],
  ]);

  const renderStepButton = (Icon, labelKey, onClick) =>
    photos.length > 1 && (
      <ActionIcon variant="default" size="xl" radius="xl" aria-label={t(labelKey)} onClick={onClick}>
        <Icon size={20} />
      </ActionIcon>
    );

  return (
    <Modal
      opened
      size={1200}
      title={<span aria-live="polite">{label}</span>}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <div className={classes.viewer}>
        {renderStepButton(ChevronLeft, 'reportPhotos.previous', showPrevious)}
        <FullPhoto key={photo.id} photo={photo} label={label} />
        {renderStepButton(ChevronRight, 'reportPhotos.next', showNext)}
      </div>
    </Modal>
  );
}
