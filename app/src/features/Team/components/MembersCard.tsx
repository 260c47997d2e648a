import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/common/components/Avatar";
import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { ListRow } from "@/common/components/ListRow";
import type { MenuItem } from "@/common/components/OverflowMenu";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Member } from "@/domain/records";

import { useTeamActions } from "../hooks/useTeamActions";
import { TeamRow } from "./TeamRow";

interface MembersCardProps {
  members: Member[];
  isReadOnly: boolean;
}

export function MembersCard({
  members,
  isReadOnly,
}: MembersCardProps): ReactNode {
  const { t } = useTranslation("team");
  const { user } = useWorkspace();
  const { changeRole, removeMember } = useTeamActions();
  const hasOnePlanner =
    members.filter(({ role }) => role === "planner").length === 1;

  function listMenuItems(member: Member): MenuItem[] {
    if (isReadOnly || (member.role === "planner" && hasOnePlanner)) return [];
    const otherRole = member.role === "planner" ? "auditor" : "planner";
    return [
      {
        icon: "account-convert-outline",
        title: t(`role.make.${otherRole}`),
        description: t(`role.hint.${otherRole}`),
        onPress: () => runTask(() => changeRole(member, otherRole)),
      },
      {
        icon: "account-remove-outline",
        tone: "negative",
        title: t("remove.action"),
        onPress: () => runTask(() => removeMember(member)),
      },
    ];
  }

  return (
    <Card title={t("memberCount", { count: members.length })} isFlush>
      {members.map((member) => (
        <TeamRow
          key={member.id}
          leading={
            <Avatar
              name={member.displayName}
              size={44}
              tone={member.role === "planner" ? "primary" : "information"}
            />
          }
          title={
            member.id === user.id
              ? t("ownName", { name: member.displayName })
              : member.displayName
          }
          description={member.email}
          role={member.role}
          menuItems={listMenuItems(member)}
        />
      ))}
      {hasOnePlanner && (
        <ListRow
          leading={<IconTile icon="shield-account-outline" tone="neutral" />}
          title={t("lastPlanner.title")}
          description={t("lastPlanner.message")}
          hasDivider
        />
      )}
    </Card>
  );
}
