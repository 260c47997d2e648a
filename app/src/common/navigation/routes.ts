import type {
  NavigatorScreenParams,
  RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { AccountRoutes } from "./accountRoutes";
import type { EvidenceRoutes } from "./evidenceRoutes";
import type { ProgrammeRoutes } from "./programmeRoutes";
import type { TemplateRoutes } from "./templateRoutes";

export type TabName =
  "AuditPlan" | "Actions" | "Insights" | "Templates" | "Settings";

interface AuditRoutes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  AuditDetail: { auditId: string };
  /** Edits `auditId`, copies `sourceAuditId`, or creates an audit. */
  AuditForm: { auditId?: string; sourceAuditId?: string } | undefined;
  QuestionStep: { auditId: string; questionId?: string };
  Findings: { auditId: string };
  GeneralFindings: { auditId: string; isAdding?: boolean };
  Signature: { auditId: string };
  Report: { auditId: string };
  ReportDetails: { auditId: string };
  History: { auditId: string };
  LateChanges: { auditId: string };
  Sync: undefined;
}

type AllRoutes = AuditRoutes &
  AccountRoutes &
  EvidenceRoutes &
  TemplateRoutes &
  ProgrammeRoutes;

export type Routes = { [Name in keyof AllRoutes]: AllRoutes[Name] };

export type Navigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
  navigation: NativeStackNavigationProp<Routes, Name>;
}

/** The screens that a feature adds to the stack, by route name. */
export type StackScreens = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

export type TabScreens = Partial<Record<TabName, ComponentType>>;
