html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* A phone draws no focus outline around a text field. */
input,
textarea {
  outline: none;
}

/* The browser focuses a sheet's scrim, which is the first button of its modal. */
[aria-modal] button:empty {
  outline: none;
}
