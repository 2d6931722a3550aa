import { useLocale } from '@redlane/common/locales/LocaleProvider';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { FormScrollView } from './form/FormScrollView';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

/** A ListToolbar's `filterButton`. It is filled while any value of `filters` is not null. */
export function FilterButton({ filters, onPress }) {
  const { t } = useLocale();
  const styles = useStyles();
  const count = Object.values(filters).filter((value) => value !== null).length;

  return (
    <IconButton
      icon={SlidersHorizontal}
      variant="outlined"
      label={count > 0 ? t('filters.active', { count }) : t('filters.title')}
      color={count > 0 ? 'onSolid' : 'text'}
      style={count > 0 && styles.active}
      onPress={onPress}
    />
  );
}

/** The children are the fields of `form`, whose values go to `onApply`. */
export function FilterSheet({ form, applyLabel, onApply, onClear, onClose, children }) {
  const { t } = useLocale();
  const footer = (
    <>
      <Button label={applyLabel} onPress={() => onApply(form.getValues())} />
      <Button variant="link" label={t('actions.clearFilters')} onPress={onClear} />
    </>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <FormScrollView form={form}>{children}</FormScrollView>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  active: { backgroundColor: colors.slateRaised, borderColor: colors.slateRaised },
}));
