import { omitSharedLocality } from '@redlane/common/format/names';
import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { DotRail } from './DotRail';
import { Row } from './Row';
import { Text } from './Text';

function StopText({ address, note, aside, maxLines }) {
  return (
    <>
      <Row isSpread>
        <Text weight="medium" numberOfLines={maxLines} style={styles.address}>
          {address}
        </Text>
        {Boolean(aside) && (
          <Text variant="small" color="textTertiary" numberOfLines={1} style={styles.aside}>
            {aside}
          </Text>
        )}
      </Row>
      {Boolean(note) && (
        <Text variant="small" color="textTertiary">
          {note}
        </Text>
      )}
    </>
  );
}

/** The from/to block. Each stop is `{ address, note?, aside? }`: `note` goes under the address, `aside` beside it. */
export function RouteStops({ pickup, destination, maxLines = 1 }) {
  const { colors } = useTheme();
  const addresses = [pickup.address, destination.address];
  const [pickupAddress, destAddress] = maxLines === 1 ? omitSharedLocality(addresses) : addresses;

  return (
    <View>
      <DotRail color={colors.pickup} gap={pickup.note ? spacing.sm : 6}>
        <StopText {...pickup} address={pickupAddress} maxLines={maxLines} />
      </DotRail>
      <DotRail color={colors.destination} isLast>
        <StopText {...destination} address={destAddress} maxLines={maxLines} />
      </DotRail>
    </View>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 }, aside: { maxWidth: '40%' } });
