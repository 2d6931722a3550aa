import { describeReservationTitle } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservation } from '@redlane/common/queries/reservations';
import { useState } from 'react';
import { StatusBadge } from '../../../components/Badge';
import { DetailPanel } from '../../../components/DetailPanel';
import { QueryState } from '../../../components/QueryState';
import { useAccount } from '../../../hooks/useAccount';
import { useUrlFilters } from '../../../hooks/useUrlFilters';
import { AssignmentModal } from '../assignment/AssignmentModal';
import { ReservationFormModal } from '../form/ReservationFormModal';
import { ActionButtons, ActionMenu } from './ActionControls';
import { CancelModal } from './CancelModal';
import { ReservationDetails } from './ReservationDetails';
import { useReservationActions } from './useReservationActions';

export function ReservationPanel({ reservationId, onClose }) {
  const locale = useLocale();
  const canAssign = useAccount().hasPrivilege('reservations.assign');
  const reservationQuery = useReservation(reservationId);
  const reservation = reservationQuery.error?.isAccessDenied ? undefined : reservationQuery.data;
  const { filters: urlParams, setFilters: setUrlParams } = useUrlFilters({ assign: null });
  // A form keeps the reservation as it was on opening: live updates must not hide a conflict.
  const [formProps, setFormProps] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const { buttonActions, menuActions } = useReservationActions(reservationId, reservation, {
    openAssignment: () => setUrlParams({ assign: '1' }),
    openForm: setFormProps,
  });
  const canCancel = reservation?.allowedActions.includes('cancel');

  const footer = (canCancel || buttonActions.length > 0) && (
    <ActionButtons actions={buttonActions} onCancel={canCancel && (() => setIsCancelling(true))} />
  );

  return (
    <DetailPanel
      title={reservation && describeReservationTitle(locale, reservation)}
      badge={reservation && <StatusBadge status={reservation.status} />}
      menu={reservation && menuActions.length > 0 && <ActionMenu actions={menuActions} />}
      footer={footer}
      onClose={onClose}
    >
      <QueryState query={reservationQuery}>
        {() => <ReservationDetails reservation={reservation} />}
      </QueryState>
      {formProps && <ReservationFormModal {...formProps} onClose={() => setFormProps(null)} />}
      {reservation && isCancelling && (
        <CancelModal reservation={reservation} onClose={() => setIsCancelling(false)} />
      )}
      {canAssign && urlParams.assign && (
        <AssignmentModal reservationQuery={reservationQuery} onClose={() => setUrlParams({ assign: null })} />
      )}
    </DetailPanel>
  );
}
