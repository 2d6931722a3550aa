import { SignInPage } from './SignInPage';

export const AUTH_ROUTES = [{ path: '/sign-in', Component: SignInPage }];
