import { Center } from '@mantine/core';
import { Zap } from 'lucide-react';
import { UserAvatar } from '../../components/UserAvatar';

/** `name` is null for a change that the server made by itself. */
export function ActorAvatar({ name }) {
  if (name) return <UserAvatar name={name} />;

  return (
    <Center flex="none" w={32} h={32} bdrs="50%" bg="var(--color-fill-pressed)">
      <Zap size={14} color="var(--color-text-secondary)" aria-hidden />
    </Center>
  );
}
