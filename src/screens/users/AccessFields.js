import { summarizePrivileges } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfiles } from '@redlane/common/queries/profiles';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { useAccount } from '../../hooks/useAccount';
import { ClientField } from '../clients/ClientField';

function ProfileField({ initialLabel }) {
  const { t } = useLocale();
  const { setValue } = useFormContext();
  const profilesQuery = useProfiles();
  const options = (profilesQuery.data ?? [])
    .filter((profile) => profile.canAssign)
    .map((profile) => ({
      value: profile.id,
      label: profile.name,
      description: summarizePrivileges(t, profile),
      marksDriver: profile.marksDriver,
    }));

  function handleSelect({ marksDriver }) {
    if (marksDriver) setValue('isDriver', true, { shouldDirty: true });
  }

  return (
    <SelectField
      name="profileId"
      label={t('user.profile')}
      hint={t('userForm.profileHint')}
      initialLabel={initialLabel}
      options={options}
      query={profilesQuery}
      onSelect={handleSelect}
    />
  );
}

/** The profile, client and driver fields. `user` is missing for an invite. */
export function AccessFields({ user }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const clientId = useWatch({ name: 'clientId' });

  return (
    <>
      <ProfileField initialLabel={user?.profileName} />
      {(organization.mode === 'b2b' || Boolean(user?.clientId)) && (
        <ClientField
          label={t('user.client')}
          hint={clientId && t('userForm.clientHint')}
          noClientLabel={t('userForm.noClient')}
          initialLabel={user?.clientName}
        />
      )}
      {!clientId && (
        <SwitchField
          name="isDriver"
          label={t('user.isDriver')}
          description={t('userForm.driverDescription')}
        />
      )}
    </>
  );
}
