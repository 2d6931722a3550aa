import { Page } from '../../components/Page';

export function LiveMapPage() {
  return <Page />;
}
