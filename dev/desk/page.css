.page {
  display: flex;
  justify-content: center;
  height: 100%;
}
.stand {
  display: grid;
  flex: none;
  place-items: center;
  padding: 0 24px;
}
.handset {
  width: max-content;
  transform-origin: 0 0;
  border-radius: 42px;
  background: #020306;
  box-shadow:
    0 0 0 1.5px #39435c,
    0 24px 80px #000;
}
.screen-frame {
  overflow: hidden;
  background: #000;
}
.handset .screen-frame {
  border-radius: 32px;
}
.screen-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.desk {
  display: grid;
  flex: 1;
  align-content: safe center;
  gap: 12px;
  min-width: 0;
  max-width: 1120px;
  padding: 12px 24px 12px 0;
  overflow-y: auto;
  font-size: 12px;
  line-height: 1.45;
}
.masthead {
  display: grid;
  gap: 10px;
}
.masthead .chips .chips {
  flex: 0 1 auto;
}
.masthead h1 {
  min-width: max-content;
  font-size: 22px;
  letter-spacing: -0.4px;
}
.masthead h1 span {
  margin-left: 4px;
  color: var(--muted);
  font: 14px var(--regular);
  letter-spacing: 0;
}
.guide {
  gap: 10px;
  min-height: 42px;
  padding: 6px 8px 6px 12px;
  color: var(--muted);
  font-size: 13px;
}
.guide b {
  color: var(--text);
}
.guide .glyph,
.group .glyph {
  color: var(--accent);
}
.guide samp {
  flex: none;
  min-width: 84px;
  padding: 4px 8px;
  border-radius: 6px;
  background: var(--well);
  font: 11px var(--mono);
  text-align: center;
}
.guide [data-lit='true'] {
  color: var(--caution);
}

.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
}
/* A turned phone leaves room for one column, and the way to turn it back has to stay in view. */
[data-turned='true'] + .desk .columns {
  flex-wrap: wrap-reverse;
}
.columns > div {
  display: grid;
  flex: 1 1 400px;
  grid-template-columns: 100%;
  gap: 12px;
  min-width: 0;
}
.columns > :first-child {
  flex-basis: 410px;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.panel h2 {
  color: var(--faint);
  font: 11px/20px var(--medium);
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel header .chip {
  height: 20px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
}
.card {
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--card);
}
.panel .card {
  display: grid;
  flex: 1;
  grid-template-columns: 100%;
}
.panel .card > * {
  padding: 5px 10px;
}
.panel .card > * + * {
  border-top: 1px solid #829bcd17;
}
.group {
  display: flex;
  align-items: center;
}
.group h3 {
  display: flex;
  flex: none;
  align-items: center;
  gap: 7px;
  width: 92px;
  color: var(--muted);
  font-family: var(--medium);
}
.chips {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  gap: 5px;
  min-width: 0;
}

.chip,
.choice {
  display: flex;
  align-items: center;
  height: 26px;
  border: 1px solid var(--hairline);
  border-radius: 6px;
  background: var(--raised);
  font-family: var(--medium);
  white-space: nowrap;
}
.chip {
  gap: 6px;
  padding: 0 8px;
  transition:
    background 160ms,
    border-color 160ms;
}
.chip:enabled:hover {
  border-color: #829bcd70;
}
.chip[aria-pressed]::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 3px;
  background: #46526e;
}
.chip[aria-pressed='true'] {
  border-color: #6c9bff70;
  background: #6c9bff1f;
}
.chip[aria-pressed='true']::before {
  background: var(--accent);
}
.chip.primary {
  height: 28px;
  padding: 0 14px;
  background: var(--accent);
  color: var(--page);
  font-family: var(--semibold);
}
.choice {
  padding: 2px;
}
.choice button {
  height: 100%;
  padding: 0 8px;
  border-radius: 4px;
  color: var(--muted);
}
.choice [aria-pressed='true'] {
  background: #6c9bff33;
  color: var(--text);
}

.log {
  display: flex;
  flex-direction: column-reverse;
  min-height: 62px;
  overflow-y: auto;
  contain: size;
  font: 11px/16px var(--mono);
  overflow-wrap: anywhere;
  color: var(--muted);
}
.log p {
  margin: auto;
  font: 12px var(--regular);
}
.log li::before {
  content: '› ';
  color: var(--faint);
}
.log li:last-child {
  color: var(--good);
}

@media (min-height: 800px) {
  .panel .card > * {
    padding-block: 8px;
  }
}
