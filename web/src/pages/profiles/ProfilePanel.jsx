import { Button, Group, Text } from '@mantine/core';
import { PRIVILEGE_GROUPS } from '@redlane/common/format/privileges';
import { useProfileDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfile } from '@redlane/common/queries/profiles';
import { Check, Lock } from 'lucide-react';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { DestructiveButton, DetailPanel, DetailSection } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { MembersSection } from '../users/MembersSection';
import { ProfileFormModal } from './ProfileFormModal';

function GrantedGroup({ group, privileges }) {
  const { t } = useLocale();
  const grantedPrivileges = group.privileges.filter((privilege) => privileges.includes(privilege));
  if (grantedPrivileges.length === 0) return null;

  return (
    <DetailSection title={t(`privilegeGroups.${group.key}`)}>
      {grantedPrivileges.map((privilege) => (
        <Group key={privilege} gap="sm" align="flex-start" wrap="nowrap">
          <Check size={18} color="var(--marker-available)" aria-hidden />
          <Text component="div" flex={1} fw={500}>
            {t(`privileges.${privilege}.label`)}
            <Text size="xs" c="dimmed" fw={400}>
              {t(`privileges.${privilege}.description`)}
            </Text>
          </Text>
        </Group>
      ))}
    </DetailSection>
  );
}

function ProfileDetails({ profile }) {
  const { t } = useLocale();
  const isKeptByUsers = profile.canEdit && !profile.canDelete && !profile.isAdministrator;

  return (
    <>
      {!profile.canEdit && <Notice tone="info" icon={Lock} message={t('profileForm.readOnly')} />}
      {profile.privileges.length === 0 && <Text c="dimmed">{t('profiles.noPrivilege')}</Text>}
      {PRIVILEGE_GROUPS.map((group) => (
        <GrantedGroup key={group.key} group={group} privileges={profile.privileges} />
      ))}
      <MembersSection filters={{ profileId: profile.id }} />
      {isKeptByUsers && (
        <Text size="xs" c="dimmed" mt="auto">
          {t('profileForm.inUse')}
        </Text>
      )}
    </>
  );
}

function DeleteProfileButton({ profile, onDeleted }) {
  const { t } = useLocale();
  const { deleteRecord, isDeleting } = useProfileDeletion(profile, {
    ...useToast(),
    requestConfirmation: useConfirmation(),
    onDeleted,
  });

  return (
    <DestructiveButton loading={isDeleting} onClick={deleteRecord}>
      {t('profileForm.delete')}
    </DestructiveButton>
  );
}

export function ProfilePanel({ profileId, onClose }) {
  const { t } = useLocale();
  const profileQuery = useProfile(profileId);
  const profile = profileQuery.error?.isAccessDenied ? undefined : profileQuery.data;
  const [isEditing, setIsEditing] = useState(false);

  const actions = profile?.canEdit && (
    <>
      {profile.canDelete && <DeleteProfileButton profile={profile} onDeleted={onClose} />}
      <Button variant="default" onClick={() => setIsEditing(true)}>
        {t('actions.edit')}
      </Button>
      {isEditing && <ProfileFormModal profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );

  return (
    <DetailPanel
      title={profile?.name}
      badge={profile && <Badge>{t('profiles.userCount', { count: profile.userCount })}</Badge>}
      footer={actions}
      onClose={onClose}
    >
      <QueryState query={profileQuery}>{() => <ProfileDetails profile={profile} />}</QueryState>
    </DetailPanel>
  );
}
