export interface AccountRoutes {
  SignIn: undefined;
  AcceptInvitation: undefined;
  ForgotPassword: undefined;
  CompanySetup: undefined;
  ChangePassword: undefined;
  Team: undefined;
}
