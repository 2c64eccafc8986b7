/* A browser scrolls an `overflow: hidden` box to reveal a focused input, which displaces an opening sheet. */
[role="dialog"] > * > * {
  overflow: clip !important;
}
