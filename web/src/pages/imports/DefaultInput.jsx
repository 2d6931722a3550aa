import { Select, TextInput } from '@mantine/core';
import {
  FUEL_VALUES,
  LANGUAGE_VALUES,
  LIMITS,
  VEHICLE_BASE_STATUS_VALUES,
} from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClients } from '@redlane/common/queries/clients';
import { useProfiles } from '@redlane/common/queries/profiles';
import { DateInput } from '../../components/form/dateInputs';
import { RecordSelect } from '../../components/form/RecordSelect';
import { DATE_FIELDS, formatFieldValue } from './importTexts';

const CHOICES_BY_FIELD = {
  fuel: FUEL_VALUES,
  status: VEHICLE_BASE_STATUS_VALUES,
  language: LANGUAGE_VALUES,
  isDriver: ['true', 'false'],
};

/** A file refers to a profile or a client by its name, which therefore serves as the option's id. */
function identifyByName(query, isOffered) {
  return { ...query, data: query.data?.filter(isOffered).map(({ name }) => ({ id: name, name })) };
}

function useProfileNames(filters, options) {
  return identifyByName(useProfiles(filters, options), (profile) => profile.canAssign);
}

function useClientNames(filters, options) {
  return identifyByName(useClients(filters, options), (client) => client.active);
}

const RECORD_HOOKS_BY_FIELD = { profile: useProfileNames, client: useClientNames };

/** The value is a text as a cell would hold it, and '' for no default. Other props go to the input. */
export function DefaultInput({ field, value, onChange, ...props }) {
  const locale = useLocale();
  const noDefaultLabel = locale.t('import.noDefault');

  if (field in RECORD_HOOKS_BY_FIELD) {
    return (
      <RecordSelect
        {...props}
        useRecords={RECORD_HOOKS_BY_FIELD[field]}
        describeRecord={({ name }) => ({ label: name })}
        emptyLabel={noDefaultLabel}
        value={value}
        valueLabel={value}
        onChange={(name) => onChange(name ?? '')}
      />
    );
  }
  if (field in CHOICES_BY_FIELD) {
    return (
      <Select
        {...props}
        placeholder={noDefaultLabel}
        data={CHOICES_BY_FIELD[field].map((choice) => ({
          value: choice,
          label: formatFieldValue(locale, field, choice),
        }))}
        value={value || null}
        onChange={(choice) => onChange(choice ?? '')}
      />
    );
  }
  if (DATE_FIELDS.includes(field)) {
    return <DateInput {...props} value={value || null} onChange={(date) => onChange(date ?? '')} />;
  }
  return (
    <TextInput
      {...props}
      placeholder={noDefaultLabel}
      maxLength={LIMITS.maxNameLength}
      value={value}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
