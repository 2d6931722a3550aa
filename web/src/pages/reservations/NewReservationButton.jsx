import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Plus } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useHasPageAction } from '../../hooks/usePageAction';

const ReservationFormModal = lazy(async () => ({
  default: (await import('./form/ReservationFormModal')).ReservationFormModal,
}));

/** Opens the reservation form above any page. */
export function NewReservationButton() {
  const { t } = useLocale();
  const canCreate = useAccount().hasPrivilege('reservations.create');
  const hasPageAction = useHasPageAction();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {canCreate && (
        <Button
          variant={hasPageAction ? 'default' : 'filled'}
          flex="none"
          leftSection={<Plus size={16} />}
          onClick={() => setIsOpen(true)}
        >
          {t('reservationActions.create')}
        </Button>
      )}
      <Suspense>{isOpen && <ReservationFormModal onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
