import { ActionIcon, FileButton, Group, Input, Progress, Stack, Text, UnstyledButton } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ImagePlus, X } from 'lucide-react';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { PhotoThumbnail } from './PhotoImage';
import classes from './photos.module.css';
import { PHOTO_CONTENT_TYPES } from './usePhotoSelection';

/** Props for an element that takes dropped files. Without them, the browser would leave the page for the file. */
function useDropProps(onDrop) {
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    onDrop?.([...event.dataTransfer.files]);
  }

  return {
    'data-dragging': isDragging || undefined,
    onDragOver: handleDragOver,
    onDragLeave: () => setIsDragging(false),
    onDrop: handleDrop,
  };
}

function PhotoTile({ photo, number, total, onRemove }) {
  const { t } = useLocale();
  const label = t('reportPhotos.open', { number, total });

  return (
    <div className={classes.tile} data-failed={photo.error ? true : undefined}>
      <PhotoThumbnail photo={photo} label={label} />
      {photo.percentage !== undefined && !photo.error && (
        <Progress value={photo.percentage} color="green" aria-label={label} className={classes.progress} />
      )}
      <ActionIcon
        size={24}
        radius="xl"
        color="var(--color-night)"
        className={classes.removeButton}
        aria-label={t('reportPhotos.remove', { number })}
        onClick={onRemove}
      >
        <X size={14} />
      </ActionIcon>
    </div>
  );
}

function AddPhotosTile({ onFilesChosen }) {
  const { t } = useLocale();
  const resetInputRef = useRef(null);

  function chooseFiles(files) {
    onFilesChosen(files);
    // Otherwise choosing the same file again fires no event.
    resetInputRef.current();
  }

  return (
    <FileButton multiple accept={PHOTO_CONTENT_TYPES.join()} resetRef={resetInputRef} onChange={chooseFiles}>
      {(buttonProps) => (
        <UnstyledButton {...buttonProps} className={classes.addTile}>
          <span className={classes.placeholder}>
            <ImagePlus size={20} aria-hidden />
            {t('photoField.add')}
          </span>
        </UnstyledButton>
      )}
    </FileButton>
  );
}

function ProblemNotice({ title, messages }) {
  if (messages.length === 0) return null;
  const lines = messages.map((message, index) => <div key={index}>{message}</div>);
  return <Notice tone="danger" title={title} message={lines} />;
}

/** The form's `photoIds`. `uploads` comes from usePhotoUploads, and `selection` from usePhotoSelection. */
export function PhotoField({ uploads, selection: { addFiles, removePhoto, refusalMessages } }) {
  const { t } = useLocale();
  const photos = uploads.getPhotos(useWatch({ name: 'photoIds' }));
  const failureMessages = photos
    .filter(({ error }) => error)
    .map(({ file, error }) => t('photoField.failure', { name: file.name, cause: describeError(t, error) }));

  return (
    <Stack
      role="group"
      aria-label={t('report.photoIds')}
      gap="sm"
      className={classes.dropArea}
      {...useDropProps(uploads.isUploading ? undefined : addFiles)}
    >
      <Group justify="space-between" gap="sm">
        <Input.Label labelElement="div" m={0}>
          {t('report.photoIds')}
        </Input.Label>
        <Text size="xs" c="dimmed">
          {t('photoField.hint', { count: photos.length, maxCount: LIMITS.maxPhotosPerReport })}
        </Text>
      </Group>
      <div className={classes.grid} style={{ '--column-count': 6 }}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            total={photos.length}
            onRemove={() => removePhoto(photo.id)}
          />
        ))}
        {photos.length < LIMITS.maxPhotosPerReport && <AddPhotosTile onFilesChosen={addFiles} />}
      </div>
      <ProblemNotice messages={refusalMessages} />
      <ProblemNotice title={t('photoField.failedTitle')} messages={failureMessages} />
    </Stack>
  );
}
