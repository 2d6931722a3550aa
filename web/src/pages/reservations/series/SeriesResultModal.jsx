import { Button, Group, Modal, NavLink, ScrollArea, Stack, Text } from '@mantine/core';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { describeSeriesResult } from '@redlane/common/format/series';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../hooks/useAccount';
import { useFocusRestore } from '../../../hooks/useFocusRestore';
import { buildSeriesUrl } from '../reservationUrl';

/** The dates of `seriesResult` that got no vehicle, after a creation (`isNew`) or an edit. */
export function SeriesResultModal({ seriesResult, isNew, onClose }) {
  const locale = useLocale();
  const { t, formatDay } = locale;
  const isStaff = !useAccount().user.clientId;
  const { id: seriesId, unassigned } = seriesResult;
  const { title, detail } = describeSeriesResult(locale, seriesResult, isNew);
  useFocusRestore();

  return (
    <Modal
      opened
      title={title}
      size="lg"
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <Stack gap="md">
        {detail && <Text>{detail}</Text>}
        <Notice
          title={t('series.unassignedTitle', { count: unassigned.length })}
          message={t('series.unassignedMessage')}
        />
        <ScrollArea.Autosize mah={320} type="auto">
          {unassigned.map(({ reservationId, date, cause }) => (
            <NavLink
              key={reservationId}
              component={Link}
              to={buildSeriesUrl(seriesId, reservationId)}
              bdrs={8}
              label={
                <Text component="span" fw={600}>
                  {formatDay(date)}
                </Text>
              }
              description={isStaff && describeUnassignedCause(locale, cause).detail}
              rightSection={<ChevronRight size={16} aria-hidden />}
              onClick={onClose}
            />
          ))}
        </ScrollArea.Autosize>
        <Group justify="flex-end">
          <Button component={Link} to={buildSeriesUrl(seriesId)} onClick={onClose}>
            {t('series.showAll')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
