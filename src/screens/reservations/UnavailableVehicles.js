import { describeUnavailableReason } from '@redlane/common/format/assignment';
import { formatVehicleName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights } from '@redlane/common/theme';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PlateChip } from '../../components/PlateChip';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeProvider';

const COLLAPSED_ROW_COUNT = 3;

/** Each vehicle with the reason why it cannot take the reservation. `totalCount` may exceed the listed ones. */
export function UnavailableVehicles({ reservation, vehicles, totalCount }) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleVehicles = isExpanded ? vehicles : vehicles.slice(0, COLLAPSED_ROW_COUNT);

  function renderVehicle(vehicle) {
    return (
      <View key={vehicle.id} accessible>
        <Row style={styles.row}>
          <PlateChip plate={vehicle.plate} isMuted />
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.name}>
            {formatVehicleName(vehicle)}
          </Text>
          <Text variant="small" color="textTertiary" style={styles.reason}>
            {describeUnavailableReason(locale, 'vehicle', vehicle, reservation)}
          </Text>
        </Row>
      </View>
    );
  }

  return (
    <>
      <SectionHeader title={t('assignmentSheet.unavailable')} detail={String(totalCount)} />
      <View>{visibleVehicles.map(renderVehicle)}</View>
      {visibleVehicles.length < vehicles.length && (
        <Button variant="link" label={t('assignmentSheet.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: heights.control, borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1 },
  reason: { maxWidth: '45%', textAlign: 'right' },
}));
