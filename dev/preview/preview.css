/* A browser scrolls an `overflow: hidden` box to reveal a focused input, which displaces an opening sheet. */
[role="dialog"] > * > * {
  overflow: clip !important;
}

/* emulateFontScale.ts sets these variables. */
[style*="--scaled-size"] {
  font-size: var(--scaled-size) !important;
  line-height: var(--scaled-height) !important;
}
