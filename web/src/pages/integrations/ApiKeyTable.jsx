import { Button, Group, Text } from '@mantine/core';
import { API_KEY_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useApiKeys, useRevokeApiKey } from '@redlane/common/queries/apiKeys';
import { KeyRound } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { DataTable, StackedCell } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useUrlFilters } from '../../hooks/useUrlFilters';

function RevokeButton({ apiKey: { id, name } }) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const revokeMutation = useRevokeApiKey(id);

  async function confirmAndRevoke() {
    const isConfirmed = await requestConfirmation({
      title: t('apiKeys.revokeTitle', { name }),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
    });
    if (!isConfirmed) return;
    await revokeMutation.mutateAsync().then(() => showSuccess(t('apiKeys.revoked', { name })), showError);
  }

  return (
    <Button
      size="xs"
      variant="default"
      aria-label={t('apiKeys.revokeLabel', { name })}
      loading={revokeMutation.isPending}
      onClick={confirmAndRevoke}
    >
      {t('apiKeys.revoke')}
    </Button>
  );
}

function ApiKeyName({ apiKey: { name, status, tokenSuffix } }) {
  return (
    <Group gap="md" wrap="nowrap">
      <IconTile icon={KeyRound} tone={status === 'active' ? 'accent' : 'neutral'} />
      <StackedCell primary={name} secondary={<code>redlane_…{tokenSuffix}</code>} />
    </Group>
  );
}

function useApiKeyColumns(isRevoked) {
  const { t, formatAge, formatDate, getDate } = useLocale();
  const now = useNow();
  const formatDay = (instant) => formatDate(getDate(instant));

  return [
    { header: t('apiKeys.name'), width: '30%', renderCell: (apiKey) => <ApiKeyName apiKey={apiKey} /> },
    {
      header: t('user.profile'),
      renderCell: ({ profileName }) => profileName ?? <Text c="dimmed">{t('apiKeys.deletedProfile')}</Text>,
    },
    {
      header: t('apiKeys.creator'),
      renderCell: ({ creatorName, createdAt }) => (
        <StackedCell primary={creatorName} secondary={formatDay(createdAt)} />
      ),
    },
    {
      header: t('apiKeys.lastUsed'),
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? formatAge(lastUsedAt, now) : <Text c="dimmed">{t('apiKeys.neverUsed')}</Text>,
    },
    {
      header: t(isRevoked ? 'apiKeys.revokedAt' : 'table.actions'),
      width: 120,
      renderCell: (apiKey) => (isRevoked ? formatDay(apiKey.revokedAt) : <RevokeButton apiKey={apiKey} />),
    },
  ];
}

export function ApiKeyTable({ addButton }) {
  const { t } = useLocale();
  const { filters, setFilters } = useUrlFilters({ status: 'active' });
  const isRevoked = filters.status === 'revoked';
  const status = isRevoked ? 'revoked' : 'active';
  const apiKeysQuery = useApiKeys({ status });
  const columns = useApiKeyColumns(isRevoked);

  const chips = (
    <FilterChips
      label={t('integrations.status')}
      options={API_KEY_STATUS_VALUES.map((value) => ({ value, label: t(`apiKeys.statuses.${value}`) }))}
      value={status}
      onChange={(value) => setFilters({ status: value })}
    />
  );
  const emptyState = isRevoked ? (
    <EmptyState icon={KeyRound} title={t('apiKeys.noRevokedTitle')} message={t('apiKeys.noRevokedMessage')} />
  ) : (
    <EmptyState icon={KeyRound} title={t('apiKeys.emptyTitle')} message={t('apiKeys.emptyMessage')}>
      {addButton}
    </EmptyState>
  );

  return (
    <DataTable
      label={t('apiKeys.title')}
      query={apiKeysQuery}
      filters={filters}
      chips={chips}
      columns={columns}
      emptyState={emptyState}
    />
  );
}
