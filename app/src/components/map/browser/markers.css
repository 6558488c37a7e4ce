.marker-pane {
  position: absolute;
  inset: 0;
  contain: strict;
  pointer-events: none;
}
.marker-pane canvas {
  width: 100%;
  height: 100%;
}
.marker {
  position: absolute;
  top: -24px;
  left: -24px;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}
button.marker {
  pointer-events: auto;
}
button.marker:active {
  background: rgb(255 255 255 / 40%);
}
button.marker:focus-visible {
  outline-offset: 0;
}
