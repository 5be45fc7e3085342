/* A phone's multiline field grows with its text. This makes the browser's do the same. */
textarea {
  field-sizing: content;
  max-height: 7lh;
}
