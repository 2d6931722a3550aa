import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii } from '@redlane/common/theme';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { announceMessage } from '../../hooks/useAnnouncement';
import { createStyles } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function StepperField({ name, label, hint, min, max }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { value, setValue, errorMessage, containerRef } = useFormField(name);

  function changeValue(newValue) {
    setValue(newValue);
    announceMessage(String(newValue));
  }

  return (
    <Field ref={containerRef} errorMessage={errorMessage}>
      <Row>
        <View style={styles.column}>
          <Text variant="small" weight="semibold" color="textSecondary">
            {label}
          </Text>
          <Text variant="small" color="textTertiary">
            {hint}
          </Text>
        </View>
        <View style={styles.column}>
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              label={t('form.decrease', { label })}
              isDisabled={value <= min}
              onPress={() => changeValue(value - 1)}
              style={styles.step}
            />
            <Text variant="heading" isTabular>
              {value}
            </Text>
            <IconButton
              icon={Plus}
              label={t('form.increase', { label })}
              isDisabled={value >= max}
              onPress={() => changeValue(value + 1)}
              style={styles.step}
            />
          </View>
        </View>
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    overflow: 'hidden',
  },
  step: { backgroundColor: colors.fill },
}));
