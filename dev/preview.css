/* A multiline field grows with its text on a device. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its size on a device. With React Navigation's
 * `display: none`, a list measures rows of height 0 and renders all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
