import { ORGANIZATION_MODE_VALUES } from '@redlane/common/api/generated/constants';
import { formatTimeZone, listTimeZoneOptions } from '@redlane/common/format/timeZones';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { RadioField } from '../../components/form/RadioField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSearchText } from '../../hooks/useSearchText';

function TimeZoneField() {
  const { t } = useLocale();
  const search = useSearchText();
  const timeZone = useWatch({ name: 'timeZone' });
  const options = useMemo(() => listTimeZoneOptions(search.q, timeZone), [search.q, timeZone]);

  return (
    <SelectField
      name="timeZone"
      label={t('organization.timeZone')}
      hint={t('organization.timeZoneHint')}
      initialLabel={timeZone && formatTimeZone(timeZone)}
      options={options}
      search={search}
    />
  );
}

/** The fields that Organization setup and the organization's settings share. */
export function OrganizationFields() {
  const { t } = useLocale();
  const modeOptions = ORGANIZATION_MODE_VALUES.map((value) => ({
    value,
    label: t(`organization.modes.${value}.label`),
    description: t(`organization.modes.${value}.description`),
  }));

  return (
    <>
      <TextField name="name" label={t('organization.name')} autoCapitalize="words" autoCorrect={false} />
      <RadioField name="mode" label={t('organization.mode')} options={modeOptions} />
      <TimeZoneField />
    </>
  );
}
