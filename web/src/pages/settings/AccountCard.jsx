import { Button, Group, Text } from '@mantine/core';
import { useChangePasswordForm } from '@redlane/common/forms/useChangePasswordForm';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useOwnDetailsForm } from '@redlane/common/forms/useOwnDetailsForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { KeyRound, UserPen } from 'lucide-react';
import { useState } from 'react';
import { DetailList, DetailRow } from '../../components/DetailPanel';
import { PasswordField, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { NewPasswordField } from '../auth/NewPasswordField';
import classes from './settings.module.css';

function OwnDetailsModal({ user, onClose }) {
  const { t } = useLocale();
  const { refreshAccount } = useRuntime().session;
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useOwnDetailsForm(user, { refreshAccount, showSuccess, onClose });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormModal
      size="md"
      title={t('settings.ownDetails')}
      submission={submission}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <TextField name="displayName" label={t('user.displayName')} autoComplete="name" data-autofocus />
      <TextField
        name="phone"
        type="tel"
        label={t('user.phone')}
        description={t('settings.phoneHint')}
        autoComplete="tel"
        isOptional
      />
    </FormModal>
  );
}

function ChangePasswordModal({ onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useChangePasswordForm({ showSuccess, onClose });
  const submission = useFormSubmit(schemaForm, saveValues);
  const title = t('settings.changePassword');

  return (
    <FormModal size="md" title={title} submission={submission} submitLabel={title} onClose={onClose}>
      <Text c="var(--color-text-secondary)">{t('settings.changePasswordIntroduction')}</Text>
      <PasswordField name="currentPassword" label={t('settings.currentPassword')} data-autofocus />
      <NewPasswordField name="newPassword" label={t('setPassword.password')} />
    </FormModal>
  );
}

export function AccountCard() {
  const { t } = useLocale();
  const { user } = useAccount();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Panel title={t('console.accountMenu')}>
      <div className={classes.body}>
        <DetailList>
          <DetailRow label={t('user.displayName')}>{user.displayName}</DetailRow>
          <DetailRow label={t('user.email')}>{user.email}</DetailRow>
          <DetailRow label={t('user.phone')}>{user.phone ?? t('userDetail.noPhone')}</DetailRow>
          <DetailRow label={t('user.profile')}>{user.profileName}</DetailRow>
          {user.clientName && <DetailRow label={t('user.client')}>{user.clientName}</DetailRow>}
        </DetailList>
        <Group gap="sm">
          <Button
            variant="default"
            leftSection={<UserPen size={16} />}
            onClick={() => setOpenDialog('details')}
          >
            {t('consoleSettings.editOwnDetails')}
          </Button>
          <Button
            variant="default"
            leftSection={<KeyRound size={16} />}
            onClick={() => setOpenDialog('password')}
          >
            {t('settings.changePassword')}
          </Button>
        </Group>
      </div>
      {openDialog === 'details' && <OwnDetailsModal user={user} onClose={closeDialog} />}
      {openDialog === 'password' && <ChangePasswordModal onClose={closeDialog} />}
    </Panel>
  );
}
