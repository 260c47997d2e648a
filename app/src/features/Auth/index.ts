import type { StackScreens } from "@/common/navigation/routes";

import { AcceptInvitationScreen } from "./screens/AcceptInvitationScreen";
import { ChangePasswordScreen } from "./screens/ChangePasswordScreen";
import { CompanySetupScreen } from "./screens/CompanySetupScreen";
import { ForgotPasswordScreen } from "./screens/ForgotPasswordScreen";
import { NoCompanyScreen } from "./screens/NoCompanyScreen";
import { SignInScreen } from "./screens/SignInScreen";

export { LogoutButton } from "./components/LogoutButton";
export { UnsentCompanyNotices } from "./components/UnsentCompanyNotices";

export const signedOutScreens: StackScreens = {
  SignIn: SignInScreen,
  AcceptInvitation: AcceptInvitationScreen,
  ForgotPassword: ForgotPasswordScreen,
};

export const noCompanyScreens: StackScreens = { NoCompany: NoCompanyScreen };

export const accountScreens: StackScreens = {
  CompanySetup: CompanySetupScreen,
  ChangePassword: ChangePasswordScreen,
};
