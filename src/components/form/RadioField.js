import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../OptionCard';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** A few `options`, each `{ value, label, description }`, stacked or side by side. */
export function RadioField({ name, label, hint, options, isHorizontal }) {
  const { value, setValue, errorMessage, containerRef } = useFormField(name);

  return (
    <Field ref={containerRef} label={label} hint={hint} errorMessage={errorMessage}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, isHorizontal && styles.horizontalGroup]}
      >
        {options.map((option) => (
          <OptionCard
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            isNeutral
            onPress={() => setValue(option.value)}
            style={isHorizontal && styles.horizontalOption}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  horizontalGroup: { flexDirection: 'row' },
  horizontalOption: { flex: 1 },
});
