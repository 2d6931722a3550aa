import { Page } from '../../components/Page';

export function SavedAddressesPage() {
  return <Page />;
}
