import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { RequestBody } from "@/api/operations";
import { showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Member, Role } from "@/domain/records";

import { type Invitation, TEAM_QUERY_KEY } from "./useTeam";

interface TeamActions {
  inviteMember: (body: RequestBody<"inviteMember">) => Promise<void>;
  revokeInvitation: (invitation: Invitation) => Promise<void>;
  changeRole: (member: Member, role: Role) => Promise<void>;
  removeMember: (member: Member) => Promise<void>;
}

export function useTeamActions(): TeamActions {
  const { t } = useTranslation("team");
  const queryClient = useQueryClient();
  const { api, sync, user } = useWorkspace();

  async function reportChange(message: string): Promise<void> {
    showMessage(message);
    await queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY });
  }

  /** The device's member list and the user's own role follow from a pull. */
  function reportMemberChange(message: string): Promise<void> {
    sync.requestSync();
    return reportChange(message);
  }

  return {
    async inviteMember(body) {
      const { email } = await api.inviteMember(body);
      await reportChange(t("invite.sent", { email }));
    },
    async revokeInvitation({ id, email }) {
      const isConfirmed = await askConfirmation({
        title: t("revoke.title"),
        message: t("revoke.message", { email }),
        confirmLabel: t("revoke.action"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.revokeInvitation(id);
      await reportChange(t("revoke.done"));
    },
    async changeRole({ id, displayName: name }, role) {
      const isConfirmed =
        id !== user.id ||
        (await askConfirmation({
          title: t("role.ownTitle"),
          message: t("role.ownMessage"),
          confirmLabel: t("role.make.auditor"),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await api.changeMemberRole(id, { role });
      await reportMemberChange(t(`role.done.${role}`, { name }));
    },
    async removeMember({ id, displayName: name }) {
      const isConfirmed = await askConfirmation({
        title: t("remove.title", { name }),
        message: t(id === user.id ? "remove.ownMessage" : "remove.message"),
        confirmLabel: t("remove.confirm"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.removeMember(id);
      await reportMemberChange(t("remove.done", { name }));
    },
  };
}
