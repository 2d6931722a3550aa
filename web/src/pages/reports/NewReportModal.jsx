import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservation } from '@redlane/common/queries/reservations';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ReportFormModal } from './ReportFormModal';

/** Opens once the reservation of `reservationId`, if any, has been asked for: its vehicle gives the start mileage. */
export function NewReportModal({ reservationId, onSaved, onClose }) {
  const { t } = useLocale();
  const { data: reservation, isFetched } = useReservation(reservationId, { enabled: Boolean(reservationId) });
  // The id lasts as long as the form, so that every attempt saves the same report.
  const [blankReport] = useState(() => ({
    id: createUuid(),
    version: 0,
    startedAt: startOfMinute(new Date()).toISOString(),
    photos: [],
  }));
  if (reservationId && !reservation && !isFetched) return null;

  return (
    <ReportFormModal
      title={t('reportList.add')}
      report={{ ...blankReport, reservationId, reservation, mileageStartKm: reservation?.vehicle?.mileageKm }}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
