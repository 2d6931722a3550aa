import { Skeleton } from '@mantine/core';
import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { downloadPhoto } from '@redlane/common/api/reports';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useQuery } from '@tanstack/react-query';
import { Clock, ImageOff } from 'lucide-react';
import { useCallback } from 'react';
import classes from './photos.module.css';

const PHOTO_CACHE_TIME_MS = 60_000;

/** A photo needs the bearer token, so an img element cannot load it by its URL. */
export function usePhotoBlob(photo, size) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['photos', photo.reportId, photo.id, size],
    queryFn: async () => new Blob([await downloadPhoto(client, photo, size)], { type: 'image/jpeg' }),
    enabled: Boolean(photo.isUploaded) && !photo.file,
    // Photos are immutable, so no write invalidates them.
    staleTime: 'static',
    gcTime: PHOTO_CACHE_TIME_MS,
  });
}

export function BlobImage({ blob, ...imageProps }) {
  const attachBlob = useCallback(
    (image) => {
      const objectUrl = URL.createObjectURL(blob);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );

  return <img ref={attachBlob} {...imageProps} />;
}

export function PhotoPlaceholder({ photo }) {
  const { t } = useLocale();
  const Icon = photo.isUploaded ? ImageOff : Clock;

  return (
    <span className={classes.placeholder}>
      <Icon size={18} aria-hidden />
      {t(photo.isUploaded ? 'reportPhotos.unavailable' : 'reportPhotos.notUploaded')}
    </span>
  );
}

/** Fills its tile. `photo` is one of a report's `photos`, or `{ id, file }` for one chosen in the form. */
export function PhotoThumbnail({ photo, label }) {
  const query = usePhotoBlob(photo, 'thumbnail');
  const blob = photo.file ?? query.data;

  if (blob) return <BlobImage blob={blob} alt={label} className={classes.thumbnail} />;
  return query.isLoading ? <Skeleton h="100%" /> : <PhotoPlaceholder photo={photo} />;
}
