import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import type { MenuItem } from "@/common/components/OverflowMenu";
import { runTask } from "@/common/feedback/messages";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useLanguage } from "@/common/hooks/useLanguage";

import type { Invitation } from "../hooks/useTeam";
import { useTeamActions } from "../hooks/useTeamActions";
import { TeamRow } from "./TeamRow";

interface InvitationsCardProps {
  invitations: Invitation[];
  isReadOnly: boolean;
}

export function InvitationsCard({
  invitations,
  isReadOnly,
}: InvitationsCardProps): ReactNode {
  const { t } = useTranslation("team");
  const { formatDateTime } = useFormatter();
  const language = useLanguage();
  const { inviteMember, revokeInvitation } = useTeamActions();

  function listMenuItems(invitation: Invitation): MenuItem[] {
    if (isReadOnly) return [];
    const { email, role } = invitation;
    return [
      {
        icon: "email-sync-outline",
        title: t("invitations.resend"),
        description: t("invitations.resendHint"),
        onPress: () => runTask(() => inviteMember({ email, role, language })),
      },
      {
        icon: "email-remove-outline",
        tone: "negative",
        title: t("revoke.action"),
        onPress: () => runTask(() => revokeInvitation(invitation)),
      },
    ];
  }

  return (
    <Card title={t("invitations.title")} isFlush>
      {invitations.map((invitation) => (
        <TeamRow
          key={invitation.id}
          leading={<IconTile icon="email-fast-outline" tone="warning" />}
          title={invitation.email}
          description={t("invitations.expires", {
            time: formatDateTime(invitation.expiresAt),
          })}
          role={invitation.role}
          menuItems={listMenuItems(invitation)}
        />
      ))}
      {invitations.length === 0 && (
        <ListRow
          leading={<IconTile icon="email-outline" tone="neutral" />}
          title={t("invitations.empty")}
          description={t("invitations.emptyHint")}
          hasDivider
        />
      )}
    </Card>
  );
}
