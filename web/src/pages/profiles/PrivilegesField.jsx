import { Group, SimpleGrid, Stack, Switch, Text, Title } from '@mantine/core';
import { PRIVILEGE_GROUPS, setPrivilege } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useController } from 'react-hook-form';
import { useAccount } from '../../hooks/useAccount';

function PrivilegeSwitch({ privilege, isGranted, onChange }) {
  const { t } = useLocale();
  const isHeld = useAccount().hasPrivilege(privilege);

  return (
    <Switch
      label={t(`privileges.${privilege}.label`)}
      description={t(isHeld ? `privileges.${privilege}.description` : 'profileForm.notHeld')}
      styles={{ label: { fontWeight: 500 }, description: { marginTop: 0 } }}
      checked={isGranted}
      disabled={!isHeld}
      onChange={({ target }) => onChange(target.checked)}
    />
  );
}

function PrivilegeGroup({ group, privileges, onChange }) {
  const { t } = useLocale();
  const title = t(`privilegeGroups.${group.key}`);
  const enabledCount = group.privileges.filter((privilege) => privileges.includes(privilege)).length;

  return (
    <Stack role="group" aria-label={title} gap="md" p="lg" bdrs={12} bd="1px solid var(--color-border)">
      <Group justify="space-between">
        <Title order={3}>{title}</Title>
        <Text c="dimmed">
          {t('profileForm.groupCount', { enabledCount, totalCount: group.privileges.length })}
        </Text>
      </Group>
      {group.privileges.map((privilege) => (
        <PrivilegeSwitch
          key={privilege}
          privilege={privilege}
          isGranted={privileges.includes(privilege)}
          onChange={(isGranted) => onChange(setPrivilege(privileges, privilege, isGranted))}
        />
      ))}
    </Stack>
  );
}

/** Every privilege as a switch, in groups. One that the user lacks is locked. */
export function PrivilegesField() {
  const { field } = useController({ name: 'privileges' });

  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="md">
      {PRIVILEGE_GROUPS.map((group) => (
        <PrivilegeGroup key={group.key} group={group} privileges={field.value} onChange={field.onChange} />
      ))}
    </SimpleGrid>
  );
}
