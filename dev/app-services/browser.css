/* Text behaves as on phones: not centered inside buttons, and aligned by its own script's direction. */
button {
  text-align: start;
}

span {
  unicode-bidi: plaintext;
}

/* Every view is positioned on phones, so a later sibling is drawn over an earlier absolute one. */
span,
input {
  position: relative;
}

/* React Native Web and Tamagui name different system fonts. */
input,
textarea,
[dir='auto'] {
  font-family: system-ui, sans-serif !important;
}
