/* Removes differences that exist only in a browser. */

/* HeroUI's full-screen toast container. A phone flattens this view, so it receives no touches. */
.pointer-events-box-none.absolute {
  pointer-events: none !important;
}

.pointer-events-box-none [role='status'] {
  pointer-events: auto;
}

textarea {
  resize: none;
}
