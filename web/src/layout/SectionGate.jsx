import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Lock } from 'lucide-react';
import { Suspense } from 'react';
import { Navigate, Outlet } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { SkeletonRows } from '../components/QueryState';
import { useAccount } from '../hooks/useAccount';
import { listAllowedSections } from '../sections';
import { BackButton } from './ErrorPages';

function PageSkeleton() {
  return (
    <Page>
      <Panel>
        <SkeletonRows />
      </Panel>
    </Page>
  );
}

export function SectionGate({ section }) {
  const { t } = useLocale();
  const account = useAccount();

  if (section.isAllowed(account)) {
    return (
      <Suspense fallback={<PageSkeleton />}>
        <Outlet />
      </Suspense>
    );
  }
  if (section.path === '/') return <Navigate to={listAllowedSections(account)[0].path} replace />;
  return (
    <EmptyState icon={Lock} title={t('console.noAccessTitle')} message={t('console.noAccessMessage')}>
      <BackButton />
    </EmptyState>
  );
}
