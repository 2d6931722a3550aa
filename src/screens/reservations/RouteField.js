import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Field, useInputFrameStyle } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { AddressPicker } from '../addresses/AddressPicker';

/** @param {'pickup' | 'destination'} props.kind */
function StopButton({ kind, field, otherAddress }) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { value: address, setValue, containerRef } = field;
  const label = t(`route.${kind}`);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectAddress(newAddress) {
    setValue(newAddress);
    setIsOpen(false);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Touchable aria-label={label} aria-valuetext={address?.label} onPress={openPicker} style={styles.stop}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text variant="control" color={address ? 'text' : 'textTertiary'} numberOfLines={2}>
          {address?.label ?? t(`reservationForm.${kind}Placeholder`)}
        </Text>
      </Touchable>
      {isOpen && (
        <AddressPicker
          title={label}
          kind={kind}
          initialAddress={address}
          near={otherAddress ?? address}
          onSelect={selectAddress}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

function describeRouteError(t, pickup, destination) {
  if (pickup.errorMessage && destination.errorMessage) return t('reservationForm.routeRequired');
  if (pickup.errorMessage) return t('reservationForm.pickupRequired');
  return destination.errorMessage && t('reservationForm.destinationRequired');
}

/** The form's `pickup` and `destination` in one frame. */
export function RouteField() {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const pickup = useFormField('pickup');
  const destination = useFormField('destination');
  const errorMessage = describeRouteError(t, pickup, destination);
  const frameStyle = useInputFrameStyle({ isInvalid: Boolean(errorMessage) });

  function swapStops() {
    pickup.setValue(destination.value);
    destination.setValue(pickup.value);
  }

  return (
    <Field label={t('reservationForm.route')} errorMessage={errorMessage}>
      <View style={[frameStyle, styles.frame]}>
        <View style={styles.rail}>
          <View style={[styles.dot, { backgroundColor: colors.pickup }]} />
          <View style={styles.line} />
          <View style={[styles.dot, { backgroundColor: colors.destination }]} />
        </View>
        <View style={styles.stops}>
          <StopButton kind="pickup" field={pickup} otherAddress={destination.value} />
          <View style={styles.divider} />
          <StopButton kind="destination" field={destination} otherAddress={pickup.value} />
        </View>
        <IconButton
          icon={ArrowUpDown}
          label={t('reservationForm.swap')}
          color="textSecondary"
          isDisabled={!pickup.value && !destination.value}
          onPress={swapStops}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { gap: 0, paddingRight: 0 },
  rail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.md,
    paddingVertical: 22,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  stops: { flex: 1 },
  stop: { minHeight: heights.control, justifyContent: 'center', paddingVertical: spacing.sm + 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
