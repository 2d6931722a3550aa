import { Anchor, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link } from 'react-router';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';

function Total({ label, value }) {
  return (
    <div>
      <Text component="dt" size="xs" c="dimmed">
        {label}
      </Text>
      <Text component="dd" fz={20} lh="26px" fw={700}>
        {value}
      </Text>
    </div>
  );
}

function TripsLink({ statement: { clientId, month }, onClick }) {
  const { t } = useLocale();
  const clientFilter = useAccount().user.clientId ? {} : { clientId };
  const filters = new URLSearchParams({ ...clientFilter, month, status: 'completed' });

  return (
    <Anchor component={Link} to={`/reservations?${filters}`} w="fit-content" onClick={onClick}>
      {t('statement.viewTrips')}
    </Anchor>
  );
}

export function StatementTotals({ statement, onNavigate }) {
  const { t, formatNumber } = useLocale();
  const { tripCount, passengerCount, distanceKm, unknownDistanceCount, openTripCount } = statement;
  const isDistanceUnknown = tripCount > 0 && distanceKm === null;
  // formatKilometers drops the decimal from 100 km, and this figure must read as in the PDF.
  const distance = t('units.kilometers', { value: formatNumber(distanceKm ?? 0) });

  return (
    <Stack gap="sm">
      <Paper withBorder p="lg" radius={8}>
        <SimpleGrid component="dl" cols={3} m={0}>
          <Total label={t('statement.trips')} value={formatNumber(tripCount)} />
          <Total label={t('reservation.fields.passengers')} value={formatNumber(passengerCount)} />
          <Total
            label={t('statement.distance')}
            value={isDistanceUnknown ? t('statement.unknown') : distance}
          />
        </SimpleGrid>
      </Paper>
      {openTripCount > 0 && <Notice message={t('statement.openTrips', { count: openTripCount })} />}
      {unknownDistanceCount > 0 && (
        <Text>{t('statement.unknownDistances', { count: unknownDistanceCount })}</Text>
      )}
      {tripCount === 0 ? (
        <Text>{t('statement.noTrips')}</Text>
      ) : (
        <TripsLink statement={statement} onClick={onNavigate} />
      )}
    </Stack>
  );
}
