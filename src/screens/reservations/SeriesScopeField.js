import { listScopeOptions } from '@redlane/common/format/series';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useWatch } from 'react-hook-form';
import { RadioField } from '../../components/form/RadioField';

/** "Only this trip" or "This and the following", for the `action` 'edit' or 'cancel'. */
export function SeriesScopeField({ action }) {
  const locale = useLocale();
  const isFollowing = useWatch({ name: 'scope' }) === 'following';

  return (
    <RadioField
      name="scope"
      label={locale.t(`series.${action}Scope`)}
      hint={isFollowing && locale.t(`series.${action}FollowingHint`)}
      options={listScopeOptions(locale)}
      isHorizontal
    />
  );
}
