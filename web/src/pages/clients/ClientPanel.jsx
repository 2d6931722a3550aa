import { Button, Group } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClient, useUpdateClient } from '@redlane/common/queries/clients';
import { useState } from 'react';
import { Link } from 'react-router';
import { StatusBadge } from '../../components/Badge';
import { DetailList, DetailPanel, DetailRow, DetailSection } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { ActivationButton } from '../users/ActivationButton';
import { MembersSection } from '../users/MembersSection';
import { ClientFormModal } from './ClientFormModal';
import { StatementModal } from './StatementModal';

export function ClientStatusBadge({ client }) {
  return <StatusBadge status={client.active ? 'active' : 'deactivated'} />;
}

function StatementButton({ client }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="default" px="md" onClick={() => setIsOpen(true)}>
        {t('statement.title')}
      </Button>
      {isOpen && (
        <StatementModal
          initialClientId={client.id}
          clientName={client.name}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ClientDetails({ client }) {
  const { t } = useLocale();
  const canViewReservations = useAccount().hasPrivilege('reservations.viewAll', 'reservations.assign');

  return (
    <>
      {!client.active && <Notice message={t('consoleClients.deactivatedNotice')} />}
      <DetailSection>
        <DetailList>
          <DetailRow label={t('clientForm.contactLabel')}>
            {client.contactLabel || t('form.notSet')}
          </DetailRow>
          <DetailRow label={t('sections.users')}>{client.userCount}</DetailRow>
        </DetailList>
      </DetailSection>
      {canViewReservations && (
        <DetailSection title={t('sections.reservations')}>
          <Group gap="sm">
            <Button component={Link} to={`/reservations?clientId=${client.id}`} variant="default" px="md">
              {t('consoleClients.viewReservations')}
            </Button>
            <StatementButton client={client} />
          </Group>
        </DetailSection>
      )}
      <MembersSection filters={{ clientId: client.id }} />
    </>
  );
}

function ClientActions({ client }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const updateMutation = useUpdateClient(client.id);
  const [isEditing, setIsEditing] = useState(false);
  const consequences = [
    client.userCount > 0 && t('clientForm.signedOutUsers', { count: client.userCount }),
    t('clientForm.deactivateMessage'),
  ];

  function showActivation({ active, name }) {
    showSuccess(t(active ? 'consoleClients.reactivated' : 'consoleClients.deactivated', { name }));
  }

  return (
    <>
      <ActivationButton
        name={client.name}
        isActive={client.active}
        consequence={consequences.filter(Boolean).join(' ')}
        mutation={updateMutation}
        onSaved={showActivation}
      />
      <Button variant="default" onClick={() => setIsEditing(true)}>
        {t('actions.edit')}
      </Button>
      {isEditing && <ClientFormModal client={client} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function ClientPanel({ clientId, onClose }) {
  const clientQuery = useClient(clientId);
  const client = clientQuery.data;

  return (
    <DetailPanel
      title={client?.name}
      badge={client && <ClientStatusBadge client={client} />}
      footer={client && <ClientActions client={client} />}
      onClose={onClose}
    >
      <QueryState query={clientQuery}>{() => <ClientDetails client={client} />}</QueryState>
    </DetailPanel>
  );
}
