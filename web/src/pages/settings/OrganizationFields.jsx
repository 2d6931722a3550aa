import { Radio, Stack, Text } from '@mantine/core';
import { ORGANIZATION_MODE_VALUES } from '@redlane/common/api/generated/constants';
import { formatTimeZone, listTimeZoneOptions } from '@redlane/common/format/timeZones';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { TextField, useInputProps } from '../../components/form/fields';
import { SearchCombobox } from '../../components/form/SearchCombobox';
import { useSearchText } from '../../hooks/useSearchText';
import classes from './settings.module.css';

// The time zones are bundled, so their search neither loads nor fails.
const SETTLED_QUERY = { isLoading: false, error: null };

function ModeField({ size }) {
  const { t } = useLocale();
  const { value, onChange, label, error } = useInputProps('mode', { label: t('organization.mode') });

  return (
    <Radio.Group size={size} value={value} onChange={onChange} label={label} error={error}>
      <Stack gap="sm">
        {ORGANIZATION_MODE_VALUES.map((mode) => (
          <Radio.Card key={mode} value={mode} className={classes.modeCard}>
            <Radio.Indicator size="sm" />
            <div>
              <Text size="md" fw={600}>
                {t(`organization.modes.${mode}.label`)}
              </Text>
              <Text c="var(--color-text-secondary)">{t(`organization.modes.${mode}.description`)}</Text>
            </div>
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  );
}

function TimeZoneField({ size }) {
  const { t } = useLocale();
  const search = useSearchText();
  const { value, onChange, ...inputProps } = useInputProps('timeZone', {
    label: t('organization.timeZone'),
    description: t('organization.timeZoneHint'),
  });
  const options = listTimeZoneOptions(search.q, value).map((option) => ({
    ...option,
    key: option.value,
    isSelected: option.value === value,
  }));

  return (
    <SearchCombobox
      {...inputProps}
      size={size}
      placeholder={t('consoleSettings.timeZonePlaceholder')}
      displayText={value ? formatTimeZone(value) : ''}
      search={search}
      query={SETTLED_QUERY}
      options={options}
      message={options.length === 0 && t('states.noMatchTitle')}
      onSelect={(option) => onChange(option.value)}
    />
  );
}

/** The fields that Organization setup and the organization's settings share. */
export function OrganizationFields({ size }) {
  const { t } = useLocale();

  return (
    <>
      <TextField
        name="name"
        size={size}
        label={t('organization.name')}
        autoComplete="organization"
        data-autofocus
      />
      <ModeField size={size} />
      <TimeZoneField size={size} />
    </>
  );
}
