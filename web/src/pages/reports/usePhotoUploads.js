import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { uploadPhoto } from '@redlane/common/api/reports';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * The photos that a report form knows: the report's own, and chosen files as `{ id, file, percentage?, error? }`.
 * The form's `photoIds` say which of them the report keeps.
 */
export function usePhotoUploads(reportId, savedPhotos) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [isUploading, setIsUploading] = useState(false);
  const [photosById, setPhotosById] = useState(() =>
    Object.fromEntries(savedPhotos.map((photo) => [photo.id, photo])),
  );

  function updatePhoto(id, changes) {
    setPhotosById((current) => ({ ...current, [id]: { id, ...current[id], ...changes } }));
  }

  async function uploadFile({ id, file }) {
    updatePhoto(id, { percentage: 0, error: null });
    try {
      await uploadPhoto(client, reportId, id, await file.arrayBuffer(), {
        contentType: file.type,
        onUploadProgress: ({ progress = 0 }) => updatePhoto(id, { percentage: 100 * progress }),
      });
      updatePhoto(id, { isUploaded: true, percentage: 100 });
      return true;
    } catch (error) {
      updatePhoto(id, { error });
      return false;
    }
  }

  const getPhotos = (photoIds) => photoIds.map((id) => photosById[id]);

  /** Uploads one at a time, so that each has the whole bandwidth within its timeout. Returns false after a failure. */
  async function uploadFiles(photoIds) {
    const results = [];
    setIsUploading(true);
    for (const photo of getPhotos(photoIds)) {
      if (photo.file && !photo.isUploaded) results.push(await uploadFile(photo));
    }
    setIsUploading(false);
    if (results.length > 0) queryClient.invalidateQueries({ queryKey: ['reports'] });
    return results.every(Boolean);
  }

  return { getPhotos, addFile: (id, file) => updatePhoto(id, { file }), uploadFiles, isUploading };
}
