import { getPhotoUrl } from '@redlane/common/api/reports';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useReportEntry } from './usePhoneReports';

/**
 * Where each photo can be read, as `{ id, hasFailed, sources }`. `sources` has a source of PhotoImage for each
 * size, and is null for a photo that is still on another phone.
 *
 * @param {object[]} [serverPhotos] The `photos` of the server's copy.
 */
export function usePhotoSources(reportId, photoIds, serverPhotos = []) {
  const { apiClient, sessionStore } = useRuntime();
  const token = useStore(sessionStore, (session) => session.token);
  const { user } = useAccount();
  const { reports } = useSync();
  const entry = useReportEntry(reportId);
  const knownPhotos = [...serverPhotos, ...(entry?.serverReport?.photos ?? [])];

  function findSources(id, isOnPhone) {
    const copies = knownPhotos.filter((photo) => photo.id === id);
    if (isOnPhone || copies.length === 0) {
      const source = { path: reports.getPhotoPath(id) };
      return { thumbnail: source, full: source };
    }
    if (!copies.some(({ isUploaded }) => isUploaded)) return null;
    const buildSource = (size) => ({
      url: getPhotoUrl(apiClient, { reportId, id }, size),
      token,
      userId: user.id,
    });
    return { thumbnail: buildSource('thumbnail'), full: buildSource('full') };
  }

  return photoIds.map((id) => {
    const phonePhoto = entry?.photos.find((photo) => photo.id === id);
    return { id, hasFailed: Boolean(phonePhoto?.errorCode), sources: findSources(id, Boolean(phonePhoto)) };
  });
}
