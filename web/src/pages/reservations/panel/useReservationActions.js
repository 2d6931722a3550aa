import { useConfirmedAction } from '@redlane/common/forms/useConfirmedAction';
import { useUnassignReservation } from '@redlane/common/queries/assignment';
import { useCompleteReservation } from '@redlane/common/queries/reservations';
import { CarFront, Check, CopyPlus, FilePlus, Pencil, Repeat, UserX } from 'lucide-react';
import { useNavigate } from 'react-router';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useToast } from '../../../hooks/useToast';

const BUTTON_COUNT = 2;

function listAllowedNames(reservation, canCreate) {
  if (!reservation) return [];
  const names = reservation.allowedActions.map((name) =>
    name === 'assign' && reservation.vehicle ? 'reassign' : name,
  );
  return canCreate ? [...names, 'bookAgain'] : names;
}

/**
 * What the user may do with `reservation`, which is undefined while it loads, apart from cancelling it.
 * Each action is `{ name, icon, run, color?, isBusy? }`. The most useful ones are buttons; the others go in a menu.
 */
export function useReservationActions(reservationId, reservation, { openAssignment, openForm }) {
  const navigate = useNavigate();
  const canCreate = useAccount().hasPrivilege('reservations.create');
  const feedback = { ...useToast(), requestConfirmation: useConfirmation() };
  const completeMutation = useCompleteReservation(reservationId);
  const unassignMutation = useUnassignReservation(reservationId);
  const completeTrip = useConfirmedAction(reservation, 'complete', completeMutation, feedback);
  const unassignTrip = useConfirmedAction(reservation, 'unassign', unassignMutation, feedback);
  const allowedNames = listAllowedNames(reservation, canCreate);

  const actions = [
    { name: 'complete', icon: Check, color: 'green', run: completeTrip, isBusy: completeMutation.isPending },
    { name: 'assign', icon: CarFront, color: 'var(--color-slate-raised)', run: openAssignment },
    { name: 'reassign', icon: Repeat, run: openAssignment },
    { name: 'edit', icon: Pencil, run: () => openForm({ reservation }) },
    {
      name: 'addReport',
      icon: FilePlus,
      run: () => navigate(`/reports?new=1&reservationId=${reservationId}`),
    },
    { name: 'unassign', icon: UserX, run: unassignTrip, isBusy: unassignMutation.isPending },
    { name: 'bookAgain', icon: CopyPlus, run: () => openForm({ template: reservation }) },
  ].filter(({ name }) => allowedNames.includes(name));

  return { buttonActions: actions.slice(0, BUTTON_COUNT), menuActions: actions.slice(BUTTON_COUNT) };
}
