import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";

export const useAuditRowStyles = createStyleHook(
  ({ colors, isWide, isLarge }) => {
    const surface = {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    };
    return {
      card: {
        ...surface,
        borderRadius: radii.card,
        gap: 14,
        marginBottom: 12,
        padding: 14,
      },
      row: {
        ...surface,
        alignItems: "center",
        borderTopWidth: 0,
        flexDirection: "row",
        gap: 14,
        paddingHorizontal: 20,
        paddingVertical: 13,
      },
      firstRow: {
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        borderTopWidth: 1,
      },
      lastRow: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
      },
      heading: isWide ? { flex: 1 } : {},
      date: {
        alignItems: "center",
        backgroundColor: colors.inset,
        borderRadius: radii.field,
        justifyContent: "center",
        minHeight: 52,
        minWidth: 50,
      },
      month: { fontSize: 11, marginBottom: -3 },
      auditors: { width: 100 },
      progress: { width: isLarge ? 220 : 150 },
      status: { alignItems: "flex-end", minWidth: 118 },
      inlineBar: { flex: 1, minWidth: 64 },
    };
  },
);
