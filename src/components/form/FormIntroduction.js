import { Text } from '../Text';

export function FormIntroduction({ text }) {
  return (
    <Text variant="control" color="textSecondary">
      {text}
    </Text>
  );
}
