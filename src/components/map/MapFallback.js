import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** The card in place of a map that is unavailable. `message` says what is still known. */
export function MapFallback({ message, padding }) {
  const { t } = useLocale();

  return (
    <View style={[styles.container, { marginTop: padding?.top, marginBottom: padding?.bottom }]}>
      <Card>
        <ListRow leading={<IconTile icon={MapPinOff} />} title={t('map.unavailable')} subtitle={message} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center', padding: spacing.lg } });
