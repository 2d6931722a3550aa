import { capitalizeText } from '@redlane/common/format/names';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { describeSeriesResult } from '@redlane/common/format/series';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { FlatList, StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, useContentStyle } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';

/** The dates of `route.params.seriesResult` that got no vehicle, after a creation (`isNew`) or an edit. */
export function SeriesResultScreen({ navigation, route }) {
  const { seriesResult, isNew } = route.params;
  const locale = useLocale();
  const { t, formatDay } = locale;
  const isStaff = !useAccount().user.clientId;
  const { title, detail } = describeSeriesResult(locale, seriesResult, isNew);

  const header = (
    <View style={styles.header}>
      <Notice tone="success" icon={CircleCheck} title={title} message={detail} />
      <Notice
        title={t('series.unassignedTitle', { count: seriesResult.unassigned.length })}
        message={t('series.unassignedMessage')}
      />
    </View>
  );

  function renderDate({ item: { reservationId, date, cause } }) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={CalendarX} tone="warning" />}
          title={capitalizeText(formatDay(date))}
          subtitle={isStaff ? describeUnassignedCause(locale, cause).detail : undefined}
          onPress={() => navigation.navigate('ReservationDetail', { reservationId })}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <FlatList
        data={seriesResult.unassigned}
        keyExtractor={({ reservationId }) => reservationId}
        ListHeaderComponent={header}
        renderItem={renderDate}
        contentContainerStyle={useContentStyle()}
      />
      <BottomBar>
        <Button
          label={t('series.showAll')}
          onPress={() => navigation.replace('ReservationList', { seriesId: seriesResult.id })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
