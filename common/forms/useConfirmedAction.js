import { formatReservationNumber } from '../format/names';
import { useLocale } from '../locales/LocaleProvider';

const SUCCESS_KEYS = { unassign: 'reservationDetail.unassigned', complete: 'reservationDetail.completed' };

/**
 * Returns the function that asks for confirmation, runs `mutation` and reports its result in a toast.
 *
 * @param {keyof SUCCESS_KEYS} action
 */
export function useConfirmedAction(
  reservation,
  action,
  mutation,
  { requestConfirmation, showSuccess, showError },
) {
  const { t } = useLocale();

  return async function confirmAndRunAction() {
    const { version, vehicle, driver } = reservation;
    const number = formatReservationNumber(reservation);
    const isConfirmed = await requestConfirmation({
      title: t(`reservationDetail.${action}Title`, { number }),
      message: t(`reservationDetail.${action}Message`, { plate: vehicle.plate, name: driver.displayName }),
      confirmLabel: t(`reservationActions.${action}`),
      cancelLabel: t('actions.goBack'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutation
      .mutateAsync({ version })
      .then(() => showSuccess(t(SUCCESS_KEYS[action], { number })), showError);
  };
}
