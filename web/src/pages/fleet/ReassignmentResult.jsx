import { Stack, Text, Title } from '@mantine/core';
import { describeReassignment } from '@redlane/common/format/reassignment';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CircleCheck, TriangleAlert } from 'lucide-react';
import { PlateChip } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { ReservationRow } from '../reservations/ReservationRow';

function TripGroup({ title, children }) {
  if (children.length === 0) return null;

  return (
    <Stack component="section" aria-label={title} gap="xs">
      <Title order={3}>{title}</Title>
      {children}
    </Stack>
  );
}

function NewAssignment({ reservation: { vehicle, driver } }) {
  return (
    <Stack gap={2} align="flex-end" flex="none" maw={160}>
      <PlateChip plate={vehicle.plate} />
      <Text size="xs" c="var(--color-text-secondary)" maw="100%" truncate>
        {driver.displayName}
      </Text>
    </Stack>
  );
}

/** Which trip found nothing and why, then which got what. */
export function ReassignmentResult({ reassignment }) {
  const locale = useLocale();
  const { t } = locale;
  const { tone, title, detail } = describeReassignment(locale, reassignment);

  return (
    <>
      <Notice
        tone={tone}
        icon={tone === 'success' ? CircleCheck : TriangleAlert}
        title={title}
        message={detail}
      />
      <TripGroup title={t('affectedTrips.unresolved')}>
        {reassignment.unresolved.map(({ reservation, cause }) => (
          <div key={reservation.id}>
            <ReservationRow reservation={reservation} />
            <Text size="xs" fw={500} c="var(--color-primary-text)">
              {describeUnassignedCause(locale, cause).detail}
            </Text>
          </div>
        ))}
      </TripGroup>
      <TripGroup title={t('affectedTrips.reassigned')}>
        {reassignment.reassigned.map((reservation) => (
          <ReservationRow
            key={reservation.id}
            reservation={reservation}
            trailing={<NewAssignment reservation={reservation} />}
          />
        ))}
      </TripGroup>
    </>
  );
}
