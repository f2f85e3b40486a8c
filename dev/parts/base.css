/* Scoped to .sim, so that none of it reaches Eyot's own screens or the island. */
.sim {
  --page: #080b12;
  --raised: #0e131f;
  --well: #161e30;
  --card: #829bcd0f;
  --hairline: #829bcd2b;
  --text: #e4eaf5;
  --muted: #95a3c0;
  --faint: #7f8eae;
  --accent: #6c9bff;
  --good: #3ddc97;
  --danger: #ff6b6b;
  --caution: #ffb04d;
  --regular: Inter_400Regular, sans-serif;
  --medium: Inter_500Medium, sans-serif;
  --semibold: Inter_600SemiBold, sans-serif;
  --mono: JetBrainsMono_400Regular, monospace;
  color: var(--text);
  color-scheme: dark;
  font: 14px/1.4 var(--regular);
  scrollbar-color: #2a3550 transparent;
}
:where(.sim, .sim *) {
  box-sizing: border-box;
}
:where(.sim) :where(h1, h2, h3, p, ol, ul) {
  margin: 0;
  padding: 0;
  font: inherit;
  list-style: none;
}
:where(.sim) :where(h1, h2, h3, b) {
  font-family: var(--semibold);
  font-weight: normal;
}
:where(.sim) :where(button, select, input) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
:where(.sim) :where(button, select) {
  cursor: pointer;
}
:where(.sim) small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
:where(.sim) time {
  font-variant-numeric: tabular-nums;
}
.sim button:active {
  opacity: 0.7;
}
.sim button:disabled {
  opacity: 0.4;
  cursor: default;
}
.sim :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
.glyph {
  flex: none;
  font: normal 1.15em/1 ionicons;
}
.glyph::before {
  content: attr(data-glyph);
}
.picture {
  display: block;
  flex: none;
  background-size: cover;
}
.line {
  display: flex;
  align-items: center;
  gap: 12px;
}
.grow {
  flex: 1;
  min-width: 0;
  text-align: left;
}
