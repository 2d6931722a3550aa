import { Anchor, Group } from '@mantine/core';
import { describeRecurrence } from '@redlane/common/format/series';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Repeat } from 'lucide-react';
import { Link } from 'react-router';
import { buildSeriesUrl } from '../reservationUrl';

/** How an occurrence repeats. It filters the list to its series. */
export function SeriesLink({ reservation: { id, seriesId, series } }) {
  const locale = useLocale();

  return (
    <Anchor component={Link} to={buildSeriesUrl(seriesId, id)} fw={500} title={locale.t('series.showAll')}>
      <Group component="span" gap="sm" wrap="nowrap">
        <Repeat size={14} style={{ flex: 'none' }} aria-hidden />
        {describeRecurrence(locale, series)}
      </Group>
    </Anchor>
  );
}
