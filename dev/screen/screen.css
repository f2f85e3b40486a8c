.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
}
.wallpaper {
  background: linear-gradient(160deg, #33477a, #5d4a86 55%, #a5667e);
}
.layer.away {
  visibility: hidden;
  opacity: 0;
}
.overlay-window {
  position: fixed;
  z-index: 30000;
}
.camera {
  position: fixed;
  z-index: 40000;
  border-radius: 99px;
  pointer-events: none;
  background: radial-gradient(circle, #22335c 0 2px, #0a0f1c 4px 7px, #000 8px);
}
