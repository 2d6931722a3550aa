import { Button, Group, Text } from '@mantine/core';
import { summarizePrivileges } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfiles } from '@redlane/common/queries/profiles';
import { Lock, Plus, Shield, ShieldCheck } from 'lucide-react';
import { useState } from 'react';
import { IconTile } from '../../components/Badge';
import { DataTable } from '../../components/DataTable';
import { Page, Toolbar } from '../../components/Page';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { ProfileFormModal } from './ProfileFormModal';
import { ProfilePanel } from './ProfilePanel';

function ProfileName({ profile: { name, canEdit, isAdministrator } }) {
  const editableIcon = isAdministrator ? ShieldCheck : Shield;

  return (
    <Group gap="md" wrap="nowrap">
      {canEdit ? <IconTile icon={editableIcon} tone="accent" /> : <IconTile icon={Lock} />}
      <Text fw={600} truncate>
        {name}
      </Text>
    </Group>
  );
}

function buildColumns(t) {
  return [
    { header: t('user.profile'), width: '30%', renderCell: (profile) => <ProfileName profile={profile} /> },
    {
      header: t('activity.fields.privileges'),
      renderCell: (profile) => (
        <Text c="var(--color-text-secondary)" lineClamp={2}>
          {summarizePrivileges(t, profile)}
        </Text>
      ),
    },
    {
      header: t('sections.users'),
      width: 130,
      renderCell: ({ userCount }) => t('profiles.userCount', { count: userCount }),
    },
  ];
}

/** It has no empty state: the Administrator profile cannot be deleted. */
export function ProfilesPage() {
  const { t } = useLocale();
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/profiles');
  const profilesQuery = useProfiles();
  const [isAdding, setIsAdding] = useState(false);

  const addButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setIsAdding(true)}>
      {t('profiles.add')}
    </Button>
  );

  return (
    <Page detail={recordId && <ProfilePanel key={recordId} profileId={recordId} onClose={closeRecord} />}>
      <Toolbar actions={addButton}>
        <Text size="md" my="auto" c="var(--color-text-secondary)">
          {t('profiles.introduction')}
        </Text>
      </Toolbar>
      <DataTable
        label={t('sections.profiles')}
        query={profilesQuery}
        columns={buildColumns(t)}
        getRecordUrl={getRecordUrl}
        selectedId={recordId}
      />
      {isAdding && <ProfileFormModal onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
