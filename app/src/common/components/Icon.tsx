import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ComponentProps, type ReactNode } from "react";

import { useTheme } from "@/common/theme/theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. Its control or neighboring text carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
});
