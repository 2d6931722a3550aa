import { Page } from '../../components/Page';

export function AbsencesPage() {
  return <Page />;
}
