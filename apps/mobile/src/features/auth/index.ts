export { SignInScreen } from './sign-in-screen';
export { SignOutButton } from './sign-out-button';
