import { Page } from '../../components/Page';

export function ReservationsPage() {
  return <Page />;
}
