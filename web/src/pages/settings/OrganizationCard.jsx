import { Button } from '@mantine/core';
import { formatTimeZone } from '@redlane/common/format/timeZones';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useOrganizationSettingsForm } from '@redlane/common/forms/useOrganizationSettingsForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { DetailList, DetailRow } from '../../components/DetailPanel';
import { FieldRow, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { OrganizationFields } from './OrganizationFields';
import classes from './settings.module.css';

const UNIT_WIDTH_PX = 52;

function OrganizationFormModal({ organization, onClose }) {
  const { t } = useLocale();
  const { schemaForm, saveValues } = useOrganizationSettingsForm(organization, {
    ...useToast(),
    requestConfirmation: useConfirmation(),
    refreshAccount: useRuntime().session.refreshAccount,
    onClose,
  });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormModal
      title={t('settings.organization')}
      submission={submission}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <OrganizationFields />
      <FieldRow>
        <TextField
          name="averageSpeedKmh"
          label={t('organization.averageSpeedKmh')}
          description={t('organization.averageSpeedHint')}
          rightSection={t('organization.speedUnit')}
          rightSectionWidth={UNIT_WIDTH_PX}
          inputMode="numeric"
        />
        <TextField
          name="positionRetentionDays"
          label={t('organization.positionRetentionDays')}
          description={t('organization.positionRetentionHint')}
          rightSection={t('organization.retentionUnit')}
          rightSectionWidth={UNIT_WIDTH_PX}
          inputMode="numeric"
        />
      </FieldRow>
    </FormModal>
  );
}

function ManagedSettingRows({ organization: { mode, averageSpeedKmh, positionRetentionDays } }) {
  const { t } = useLocale();

  return (
    <>
      <DetailRow label={t('activity.fields.mode')}>{t(`organization.modes.${mode}.label`)}</DetailRow>
      <DetailRow label={t('organization.averageSpeedKmh')}>
        {t('activity.values.speed', { value: averageSpeedKmh })}
      </DetailRow>
      <DetailRow label={t('organization.positionRetentionDays')}>
        {t('activity.values.days', { count: positionRetentionDays })}
      </DetailRow>
    </>
  );
}

export function OrganizationCard() {
  const { t } = useLocale();
  const { organization, hasPrivilege } = useAccount();
  const canManage = hasPrivilege('organization.manage');
  const [isEditing, setIsEditing] = useState(false);

  const editButton = canManage && (
    <Button size="xs" variant="default" onClick={() => setIsEditing(true)}>
      {t('consoleSettings.editOrganization')}
    </Button>
  );

  return (
    <Panel title={t('settings.organization')} aside={editButton}>
      <div className={classes.body}>
        <DetailList>
          <DetailRow label={t('activity.fields.name')}>{organization.name}</DetailRow>
          <DetailRow label={t('organization.timeZone')}>{formatTimeZone(organization.timeZone)}</DetailRow>
          {canManage && <ManagedSettingRows organization={organization} />}
        </DetailList>
      </div>
      {isEditing && <OrganizationFormModal organization={organization} onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
