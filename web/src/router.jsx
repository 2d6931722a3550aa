import { createBrowserRouter } from 'react-router';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { MemberGate } from './layout/MemberGate';
import { SectionGate } from './layout/SectionGate';
import { AUTH_ROUTES } from './pages/auth/authRoutes';
import { SECTIONS } from './sections';

function buildSectionRoute(section) {
  return {
    element: <SectionGate section={section} />,
    errorElement: <CrashPage />,
    children: [
      { path: section.hasRecords ? `${section.path}/:recordId?` : section.path, Component: section.Page },
    ],
  };
}

export const router = createBrowserRouter([
  {
    errorElement: <CrashPage />,
    children: [
      ...AUTH_ROUTES,
      {
        Component: MemberGate,
        children: [...SECTIONS.map(buildSectionRoute), { path: '*', Component: NotFoundPage }],
      },
    ],
  },
]);
