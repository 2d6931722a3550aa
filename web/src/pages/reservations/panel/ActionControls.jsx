import { ActionIcon, Button, Group, Menu } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Ellipsis } from 'lucide-react';
import { DestructiveButton } from '../../../components/DetailPanel';

// `actions` come from useReservationActions.

export function ActionButtons({ actions, onCancel }) {
  const { t } = useLocale();

  return (
    <>
      {onCancel && <DestructiveButton onClick={onCancel}>{t('reservationActions.cancel')}</DestructiveButton>}
      <Group gap="sm" wrap="nowrap">
        {actions.toReversed().map(({ name, icon: Icon, color, isBusy, run }) => (
          <Button
            key={name}
            px="md"
            variant={color ? 'filled' : 'default'}
            color={color}
            leftSection={color && <Icon size={16} />}
            loading={isBusy}
            onClick={() => run()}
          >
            {t(`reservationActions.${name}`)}
          </Button>
        ))}
      </Group>
    </>
  );
}

export function ActionMenu({ actions }) {
  const { t } = useLocale();

  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="var(--color-text-secondary)"
          aria-label={t('reservationDetail.moreActions')}
        >
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map(({ name, icon: Icon, isBusy, run }) => (
          <Menu.Item key={name} leftSection={<Icon size={16} />} disabled={isBusy} onClick={() => run()}>
            {t(`reservationActions.${name}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
