import { LIMITS } from '@redlane/common/api/generated/constants';
import { formatCoordinates } from '@redlane/common/format/coordinates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field, useInputFrameStyle } from '../../components/form/Field';
import { AppMap } from '../../components/map/AppMap';
import { MapFallback } from '../../components/map/MapFallback';
import { TextInput } from '../../components/TextInput';
import { createStyles } from '../../theme/ThemeProvider';
import { PinMarker } from './PinMarker';

/**
 * The picker's second step: a tap on the map places the pin, and the user names it.
 * `draft` is `{ label, point }`, with `nearbyPoints` to open the map on when `point` is null.
 */
export function PinEditor({ kind, draft, onLabelChange, onConfirm }) {
  const { t } = useLocale();
  const styles = useStyles();
  const [point, setPoint] = useState(draft.point);
  const [label, setLabel] = useState(draft.label);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused });
  const coordinates = point && formatCoordinates(point);

  function movePin(newPoint) {
    Keyboard.dismiss();
    setPoint(newPoint);
  }

  function changeLabel(text) {
    setLabel(text);
    onLabelChange();
  }

  function confirmPin() {
    onConfirm({ label: label.trim() || coordinates, lat: point.lat, lng: point.lng });
  }

  return (
    <>
      <AppMap
        isInteractive
        points={draft.point ? [draft.point] : draft.nearbyPoints}
        onPress={movePin}
        fallback={<MapFallback message={coordinates ?? t('addressPicker.mapUnavailable')} />}
        style={styles.map}
      >
        {point && <PinMarker kind={kind} point={point} label={t('addressPicker.pin', { coordinates })} />}
      </AppMap>
      <View style={styles.panel}>
        <Field label={t('addressPicker.label')} hint={coordinates ?? t('addressPicker.noPin')}>
          <View style={frameStyle}>
            <TextInput
              aria-label={t('addressPicker.label')}
              value={label}
              onChangeText={changeLabel}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              placeholder={t('addressPicker.labelPlaceholder')}
              maxLength={LIMITS.maxNameLength}
              enterKeyHint="done"
            />
          </View>
        </Field>
        <Button label={t('addressPicker.confirm')} isDisabled={!point} onPress={confirmPin} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  panel: { gap: spacing.md, padding: spacing.lg },
}));
