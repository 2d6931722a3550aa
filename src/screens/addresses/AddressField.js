import { formatCoordinates } from '@redlane/common/format/coordinates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii } from '@redlane/common/theme';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Field } from '../../components/form/Field';
import { PickerButton } from '../../components/form/PickerButton';
import { useFormField } from '../../components/form/useFormField';
import { AppMap } from '../../components/map/AppMap';
import { MapFallback } from '../../components/map/MapFallback';
import { createStyles } from '../../theme/ThemeProvider';
import { AddressPicker } from './AddressPicker';
import { PinMarker } from './PinMarker';

/** A form's `{ label, lat, lng }`, picked with AddressPicker and shown on a small map. An optional one can be cleared. */
export function AddressField({ name, label, isOptional, hint, placeholder }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { value: address, setValue, errorMessage, containerRef } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectAddress(newAddress) {
    setValue(newAddress);
    setIsOpen(false);
  }

  return (
    <Field ref={containerRef} label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        text={address?.label}
        placeholder={placeholder ?? t('savedAddresses.addressPlaceholder')}
        icon={MapPin}
        isInvalid={Boolean(errorMessage)}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {address && (
        <AppMap
          points={[address]}
          fallback={<MapFallback message={formatCoordinates(address)} />}
          style={styles.map}
        >
          <PinMarker
            kind="place"
            point={address}
            label={t('addressPicker.pin', { coordinates: formatCoordinates(address) })}
          />
        </AppMap>
      )}
      {isOpen && (
        <AddressPicker
          title={label}
          kind="place"
          initialAddress={address}
          onSelect={selectAddress}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 180, borderRadius: radii.input, borderWidth: 1, borderColor: colors.inputBorder },
}));
