import { Group, Text } from '@mantine/core';
import { formatCoordinates } from '@redlane/common/format/coordinates';
import { useSavedAddressDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Pencil, Star, Trash2 } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { RowAction } from '../../components/RowAction';
import { useAccount } from '../../hooks/useAccount';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';

function RowActions({ savedAddress, onEdit }) {
  const { t } = useLocale();
  const { name } = savedAddress;
  const { deleteRecord, isDeleting } = useSavedAddressDeletion(savedAddress, {
    ...useToast(),
    requestConfirmation: useConfirmation(),
  });

  return (
    <Group gap="sm" wrap="nowrap">
      <RowAction icon={Pencil} label={t('savedAddressTable.edit', { name })} onClick={onEdit} />
      <RowAction
        icon={Trash2}
        label={t('savedAddressTable.delete', { name })}
        loading={isDeleting}
        onClick={deleteRecord}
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
