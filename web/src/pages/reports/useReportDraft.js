import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';

// Session storage outlasts a reload of Sign-in, and leaves nothing on a shared computer once the tab closes.
function useDraftKey() {
  return `redlane.reportDraft:${useAccount().user.id}`;
}

/** Stores the form's input when the session ends, which unmounts the form. `report` is as the form opened it. */
export function useDraftSaving({ form, title, report, reservation }) {
  const { session } = useRuntime();
  const draftKey = useDraftKey();
  const { isDirty } = useFormState({ control: form.control });

  const storeDraft = useEffectEvent(() => {
    if (!isDirty) return;
    const { photoIds, ...values } = form.getValues();
    // A chosen file cannot be stored, so only the report's own photos stay.
    const keptPhotoIds = photoIds.filter((photoId) => report.photoIds?.includes(photoId));
    const draft = {
      title,
      report: { ...report, reservation },
      values: { ...values, photoIds: keptPhotoIds },
      hasLostPhotos: keptPhotoIds.length < photoIds.length,
    };
    sessionStorage.setItem(draftKey, JSON.stringify(draft));
  });

  useEffect(
    () => session.store.subscribe(({ token }, previous) => token !== previous.token && storeDraft()),
    [session],
  );
}

/** The draft that this user's previous session left, or null. It is restored once: the form then guards it. */
export function useReportDraft() {
  const draftKey = useDraftKey();
  const [draft, setDraft] = useState(() => JSON.parse(sessionStorage.getItem(draftKey)));

  useEffect(() => sessionStorage.removeItem(draftKey), [draftKey]);

  return { draft, deleteDraft: () => setDraft(null) };
}
