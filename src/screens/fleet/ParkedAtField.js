import { useLocale } from '@redlane/common/locales/LocaleProvider';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Field } from '../../components/form/Field';
import { PickerButton } from '../../components/form/PickerButton';
import { useFormField } from '../../components/form/useFormField';
import { AddressPicker } from '../addresses/AddressPicker';

/** Left empty, it keeps the position that the vehicle has. */
export function ParkedAtField({ hasPosition }) {
  const { t } = useLocale();
  const { value: address, setValue } = useFormField('parkedAt');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('vehicle.parkedAt');

  function selectAddress(newAddress) {
    setValue(newAddress);
    setIsOpen(false);
  }

  return (
    <Field label={label} isOptional hint={t('vehicleForm.parkedAtHint')}>
      <PickerButton
        label={label}
        text={address?.label}
        placeholder={t(hasPosition ? 'vehicleForm.keepPosition' : 'form.notSet')}
        icon={MapPin}
        onPress={() => setIsOpen(true)}
        onClear={() => setValue(null)}
      />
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
