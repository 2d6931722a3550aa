import { Page } from '../../components/Page';

export function ProfilesPage() {
  return <Page />;
}
