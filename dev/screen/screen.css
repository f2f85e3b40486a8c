.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
  user-select: none;
}
.layer.away {
  visibility: hidden;
  opacity: 0;
}
.layer * {
  scrollbar-width: none;
}

/* Eyot's dialogs leave their window for the end of the document, at 9999. */
.rest-of-phone {
  z-index: 20000;
  pointer-events: none;
}
.rest-of-phone > * {
  pointer-events: auto;
}
.overlay-window {
  z-index: 30000;
}
.screen-off {
  position: absolute;
  inset: 0;
  z-index: 40000;
  width: 100%;
  border: 0;
  background: #000;
  cursor: pointer;
}
.camera {
  position: absolute;
  z-index: 50000;
  border-radius: 16px;
  pointer-events: none;
  background: radial-gradient(circle, #22335c 0 2px, #0a0f1c 4px 7px, #000 8px);
}
.camera[data-edge='top'] {
  border-radius: 0 0 16px 16px;
}
.camera[data-edge='left'] {
  border-radius: 0 16px 16px 0;
}

.sheet {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow: hidden auto;
  padding: 24px 20px 16px;
  border: solid transparent;
  border-width: var(--top) 0 var(--bottom) var(--left);
  background: var(--ground, #12141b) border-box;
}
.sheet > * {
  flex-shrink: 0;
}
.sheet h1 {
  font-size: 28px;
  letter-spacing: -0.4px;
  line-height: 1.2;
}
.sheet h2 {
  color: var(--muted);
  font-size: 13px;
}
.sheet.centred {
  align-items: center;
  justify-content: safe center;
  text-align: center;
}
.tiles {
  display: grid;
  grid-template-columns: 100%;
  gap: 2px;
  overflow: hidden;
  border-radius: 22px;
}
.tile {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 60px;
  padding: 10px 16px;
  border-radius: 4px;
  background: #ffffff10;
  font-size: 15px;
}
.pill {
  min-height: 44px;
  padding: 0 20px;
  border-radius: 22px;
  background: var(--tint, #ffffff1a);
  font-family: var(--medium);
  white-space: nowrap;
}
.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.4em;
  height: 2.4em;
  border-radius: 50%;
  background: var(--tint, #ffffff1a);
  font-size: 18px;
}
.round.large {
  font-size: 28px;
}
.figure {
  font: 40px/1.15 var(--medium);
  font-variant-numeric: tabular-nums;
  letter-spacing: -1px;
}
.red {
  --tint: #d93a3a;
}
.green {
  --tint: #15864e;
}
.blue {
  --tint: #2567d9;
}
.white {
  --tint: #fff;
  color: #12141b;
}
