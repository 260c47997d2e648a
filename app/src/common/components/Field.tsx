import type { ReactNode } from "react";

import { LiveRegion } from "./LiveRegion";
import { Column } from "./Stack";
import { Text } from "./Text";

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control and its hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap={6}>
      {label !== undefined && (
        <Text variant="captionStrong" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <LiveRegion message={error}>
          <Text role="alert" variant="caption" tone="negative">
            {error}
          </Text>
        </LiveRegion>
      ) : (
        hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
