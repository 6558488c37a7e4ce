.marker-pane {
  position: absolute;
  inset: 0;
  contain: strict;
  pointer-events: none;
}
/* A box of a fixed size, so that a change to one marker lays out nothing else. */
.marker {
  position: absolute;
  top: -24px;
  left: -24px;
  width: 48px;
  height: 48px;
  contain: size layout style;
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
}
button.marker {
  pointer-events: auto;
}
button.marker:active {
  opacity: 0.6;
}
button.marker:focus-visible {
  outline-offset: 0;
}
