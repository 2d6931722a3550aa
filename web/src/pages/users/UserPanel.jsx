import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateUser, useUser } from '@redlane/common/queries/users';
import { useState } from 'react';
import { DetailPanel } from '../../components/DetailPanel';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useAffectedTrips } from '../fleet/useAffectedTrips';
import { ActivationButton } from './ActivationButton';
import { UserDetails } from './UserDetails';
import { UserFormModal } from './UserFormModal';
import { UserStatusBadge } from './UserStatusBadge';

function canDrive({ active, isDriver }) {
  return active && isDriver;
}

function UserActions({ user }) {
  const { t } = useLocale();
  const { session } = useRuntime();
  const { showSuccess } = useToast();
  const isSelf = useAccount().user.id === user.id;
  const updateMutation = useUpdateUser(user.id);
  const { openAffectedTrips, affectedTripsDialog } = useAffectedTrips();
  const [isEditing, setIsEditing] = useState(false);

  function handleSaved(savedUser) {
    if (isSelf) session.refreshAccount();
    if (canDrive(user) && !canDrive(savedUser)) openAffectedTrips({ driverId: user.id });
  }

  function handleActivationSaved(savedUser) {
    showSuccess(
      t(savedUser.active ? 'userDetail.reactivated' : 'userDetail.deactivated', { name: user.displayName }),
    );
    handleSaved(savedUser);
  }

  return (
    <>
      <ActivationButton
        name={user.displayName}
        isActive={user.active}
        consequence={t(isSelf ? 'userDetail.deactivateSelfMessage' : 'userDetail.deactivateMessage')}
        mutation={updateMutation}
        onSaved={handleActivationSaved}
      />
      <Button variant="default" onClick={() => setIsEditing(true)}>
        {t('actions.edit')}
      </Button>
      {isEditing && <UserFormModal user={user} onSaved={handleSaved} onClose={() => setIsEditing(false)} />}
      {affectedTripsDialog}
    </>
  );
}

export function UserPanel({ userId, onClose }) {
  const userQuery = useUser(userId);
  const user = userQuery.data;

  return (
    <DetailPanel
      title={user?.displayName}
      badge={user && <UserStatusBadge user={user} />}
      footer={user?.canEdit && <UserActions user={user} />}
      onClose={onClose}
    >
      <QueryState query={userQuery}>{() => <UserDetails user={user} />}</QueryState>
    </DetailPanel>
  );
}
