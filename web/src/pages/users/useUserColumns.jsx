import { Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { StackedCell } from '../../components/DataTable';
import { UserAvatar } from '../../components/UserAvatar';
import { useAccount } from '../../hooks/useAccount';
import { UserStatusBadge } from './UserStatusBadge';

export function useUserColumns({ isPanelOpen }) {
  const isWideWindow = useMediaQuery('(width >= 1100px)', true, { getInitialValueInEffect: false });
  const { t } = useLocale();
  const { user: ownUser, organization } = useAccount();

  return [
    {
      header: t('user.displayName'),
      width: '38%',
      renderCell: ({ id, displayName, email }) => (
        <Group gap="md" wrap="nowrap">
          <UserAvatar name={displayName} />
          <StackedCell
            primary={joinDetails(displayName, id === ownUser.id && t('user.you'))}
            secondary={email}
          />
        </Group>
      ),
    },
    {
      header: t('user.profile'),
      renderCell: ({ profileName, isDriver }) => (
        <StackedCell primary={profileName} secondary={isDriver && t('userForm.driverDescription')} />
      ),
    },
    organization.mode === 'b2b' && {
      header: t('user.client'),
      renderCell: ({ clientName }) => <Text truncate>{clientName}</Text>,
    },
    isWideWindow &&
      !isPanelOpen && { header: t('user.phone'), renderCell: ({ phone }) => <Text truncate>{phone}</Text> },
    { header: t('user.status'), width: 120, renderCell: (user) => <UserStatusBadge user={user} /> },
  ];
}
