import { SignInPage } from './SignInPage';

function buildLazyRoute(path, importModule, componentName) {
  return {
    path,
    lazy: async () => ({ Component: (await importModule())[componentName] }),
    HydrateFallback: () => null,
  };
}

export const AUTH_ROUTES = [
  { path: '/sign-in', Component: SignInPage },
  buildLazyRoute('/sign-up', () => import('./SignUpPage'), 'SignUpPage'),
  buildLazyRoute('/setup', () => import('./OrganizationSetupPage'), 'OrganizationSetupPage'),
  buildLazyRoute('/forgot-password', () => import('./ForgotPasswordPage'), 'ForgotPasswordPage'),
  buildLazyRoute('/set-password', () => import('./SetPasswordPage'), 'SetPasswordPage'),
];
