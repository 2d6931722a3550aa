import { Page } from '../../components/Page';

export function ClientsPage() {
  return <Page />;
}
