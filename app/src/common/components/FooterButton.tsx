import type { ComponentProps, ReactNode } from "react";

import { createStyleHook } from "@/common/theme/createStyleHook";

import { Button } from "./Button";

/** A button in a `Screen`'s footer. On a phone such buttons share its width. */
export function FooterButton(
  props: Omit<ComponentProps<typeof Button>, "style">,
): ReactNode {
  return <Button {...props} style={useStyles().button} />;
}

const useStyles = createStyleHook(({ isPhone }) => ({
  button: isPhone ? { flexGrow: 1 } : { minWidth: 140 },
}));
