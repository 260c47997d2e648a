export interface AccountRoutes {
  SignIn: undefined;
  AcceptInvitation: undefined;
  ForgotPassword: { email: string };
  NoCompany: undefined;
  CompanySetup: undefined;
  ChangePassword: undefined;
  Team: undefined;
}
