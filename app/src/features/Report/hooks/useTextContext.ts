import { useTranslation } from "react-i18next";

import { useAuditorNames, useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useWorkspace } from "@/common/hooks/useWorkspace";

import type { TextContext } from "../services/reportText";

export function useTextContext(): TextContext {
  return {
    t: useTranslation(["report", "common"]).t,
    formatter: useFormatter(),
    companyName: useWorkspace().company.name,
    getMemberName: useMemberName(),
    getAuditorNames: useAuditorNames(),
  };
}
