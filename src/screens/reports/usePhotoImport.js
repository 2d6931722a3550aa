import { LIMITS } from '@redlane/common/api/generated/constants';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSync } from '../../hooks/useAccount';

/** Adds photos to the form's `photoIds`. `busySource` is the open picker, `camera` or `library`, or null. */
export function usePhotoImport({ form: { getValues, setValue }, reportId, storeDraft }) {
  const { reports } = useSync();
  const [busySource, setBusySource] = useState(null);
  const [importError, setImportError] = useState(null);

  async function addPhotos(source) {
    Keyboard.dismiss();
    setBusySource(source);
    setImportError(null);
    // Android may end the app while the picker is open, and the photo then needs a draft to return to.
    await storeDraft({ isForced: true });
    try {
      const maxCount = LIMITS.maxPhotosPerReport - getValues('photoIds').length;
      const newPhotoIds = await reports.importPhotos(reportId, source, maxCount);
      setValue('photoIds', [...getValues('photoIds'), ...newPhotoIds]);
    } catch (error) {
      setImportError(error);
    }
    await storeDraft();
    setBusySource(null);
  }

  return { addPhotos, busySource, importError };
}
