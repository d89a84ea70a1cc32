/*
 * For the browser alone. The stack hides a covered screen with `display: none`, where every row measures 0, so the
 * list would mount them all and lose its place. A phone keeps a covered screen's layout, and so does this.
 */
[aria-hidden="true"][style*="display: none"]:has(#photo-grid) {
  /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style. */
  display: flex !important;
  visibility: hidden;
}
