import { createStyleHook } from "@/common/theme/createStyleHook";

/** A side pane and a main pane that fill the page. */
export const usePaneStyles = createStyleHook(({ isLarge }) => ({
  panes: { paddingBottom: 16 },
  sidePane: { width: isLarge ? 400 : 320 },
  hidden: { display: "none" },
  fill: { flex: 1 },
  paneContent: { gap: 16, padding: 16 },
  scrollContent: { flexGrow: 1, padding: 20, paddingTop: 8 },
  listHeader: { padding: 12, paddingBottom: 4 },
  stack: { gap: 12 },
  inset: { paddingBottom: 8, paddingHorizontal: 16 },
}));
