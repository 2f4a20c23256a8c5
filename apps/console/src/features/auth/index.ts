export { AccountPage } from './account-page';
export { InvitePage } from './invite-page';
export { Doorway, SignInPage } from './sign-in-page';
