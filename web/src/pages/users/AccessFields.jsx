import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useFormContext, useWatch } from 'react-hook-form';
import { SwitchField } from '../../components/form/fields';
import { ProfileSelect } from '../../components/form/ProfileSelect';
import { ClientSelect, RecordField } from '../../components/form/RecordSelect';
import { useAccount } from '../../hooks/useAccount';

/** The profile, client and driver fields. `user` is missing for an invite. */
export function AccessFields({ user }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { setValue } = useFormContext();
  const clientId = useWatch({ name: 'clientId' });

  function applyProfileDefaults({ marksDriver }) {
    if (marksDriver) setValue('isDriver', true, { shouldDirty: true });
  }

  return (
    <>
      <RecordField
        component={ProfileSelect}
        name="profileId"
        label={t('user.profile')}
        description={t('userForm.profileHint')}
        placeholder={t('form.choose')}
        valueLabel={user?.profileName}
        onRecordChange={applyProfileDefaults}
      />
      {(organization.mode === 'b2b' || Boolean(user?.clientId)) && (
        <RecordField
          component={ClientSelect}
          name="clientId"
          label={t('user.client')}
          description={clientId && t('userForm.clientHint')}
          filters={{ active: true }}
          emptyLabel={t('userForm.noClient')}
          valueLabel={clientId === user?.clientId ? user.clientName : undefined}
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
