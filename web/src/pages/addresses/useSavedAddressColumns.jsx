import { Group, Text } from '@mantine/core';
import { formatCoordinates } from '@redlane/common/format/coordinates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeleteSavedAddress } from '@redlane/common/queries/addresses';
import { Pencil, Star, Trash2 } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { RowAction } from '../../components/RowAction';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';

function RowActions({ savedAddress: { id, name }, onEdit }) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const deleteMutation = useDeleteSavedAddress(id);

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('savedAddresses.deleteTitle', { name }),
      message: t('savedAddresses.deleteMessage'),
      confirmLabel: t('actions.delete'),
    });
    if (!isConfirmed) return;
    await deleteMutation
      .mutateAsync()
      .then(() => showSuccess(t('savedAddresses.deleted', { name })), showError);
  }

  return (
    <Group gap="sm" wrap="nowrap">
      <RowAction icon={Pencil} label={t('savedAddressTable.edit', { name })} onClick={onEdit} />
      <RowAction
        icon={Trash2}
        label={t('savedAddressTable.delete', { name })}
        loading={deleteMutation.isPending}
        onClick={confirmAndDelete}
      />
    </Group>
  );
}

export function useSavedAddressColumns(onEdit) {
  const { t } = useLocale();
  const { organization } = useAccount();

  return [
    {
      header: t('savedAddresses.name'),
      renderCell: ({ name }) => (
        <Group gap="md" wrap="nowrap">
          <IconTile icon={Star} tone="warning" />
          <Text fw={600} lineClamp={2}>
            {name}
          </Text>
        </Group>
      ),
    },
    {
      header: t('savedAddresses.address'),
      renderCell: (savedAddress) => (
        <>
          <Text truncate title={savedAddress.address}>
            {savedAddress.address}
          </Text>
          <Text size="xs" c="dimmed">
            {formatCoordinates(savedAddress)}
          </Text>
        </>
      ),
    },
    organization.mode === 'b2b' && {
      header: t('savedAddresses.client'),
      width: '20%',
      renderCell: ({ clientName }) => (
        <Text lineClamp={2} c={clientName ? undefined : 'dimmed'}>
          {clientName ?? t('savedAddresses.noClient')}
        </Text>
      ),
    },
    {
      header: t('table.actions'),
      width: 96,
      renderCell: (savedAddress) => (
        <RowActions savedAddress={savedAddress} onEdit={() => onEdit(savedAddress)} />
      ),
    },
  ];
}
