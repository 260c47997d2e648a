/* A multiline field grows with its text on a device. */
textarea {
  field-sizing: content;
}
