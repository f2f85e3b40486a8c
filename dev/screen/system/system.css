.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  width: 100%;
  height: var(--top);
  padding: 4px 20px 0 24px;
  font: 14px var(--medium);
}
.status-bar[data-camera='corner'] {
  padding-left: 58px;
}
.status-bar .glyph {
  font-size: 15px;
}
.battery {
  width: 22px;
  height: 12px;
  overflow: hidden;
  border-radius: 4px;
  background: color-mix(in srgb, currentColor 35%, transparent);
}
.battery span {
  display: block;
  height: 100%;
  background: currentColor;
}
.battery[data-saver='true'] span {
  background: var(--caution);
}
.battery[data-charging='true'] span {
  background: var(--good);
}

.navigation-bar {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  height: var(--bottom);
  opacity: 0.75;
}
.home-bar::before {
  content: '';
  display: block;
  width: 104px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: currentColor;
}

.wallpaper {
  --ground:
    radial-gradient(170% 43% at 15% 100%, #241c50 99.6%, transparent) border-box,
    radial-gradient(120% 52% at 100% 100%, #45306f 99.6%, transparent) border-box,
    radial-gradient(circle at 66% 50%, #ffdcae 0 46px, #ffb68f55 47px, transparent 240px) border-box,
    linear-gradient(170deg, #33477a, #5d4a86 30%, #b56c80 58%);
  color: #fff;
}
.time-and-date {
  margin: 56px 0 auto;
  font: 17px var(--medium);
  text-align: center;
}
.time-and-date time {
  display: block;
  font-size: 76px;
  letter-spacing: -3px;
  font-variant-numeric: normal;
}
.icons {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 18px 0;
  padding: 0 4px;
}
.icons button {
  display: grid;
  justify-items: center;
  gap: 6px;
  font-size: 12px;
}
.dock {
  padding-block: 14px 10px;
  border-radius: 30px;
  background: #ffffff17;
}
.lock-screen .time-and-date {
  margin-bottom: 24px;
}
.lock-screen .tile {
  background: #1d1938;
}
.lock-screen > .round,
.shade > .round {
  margin: auto auto 16px;
}

.shade {
  --ground: #0d0f16;
}
.quick-settings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 8px;
}
.quick-settings .tile {
  gap: 10px;
  border-radius: 20px;
  font: 14px var(--medium);
}
.quick-settings [aria-pressed='true'] {
  background: #b7cdff;
  color: #0b1a3a;
}
.shade .notifications:empty::after {
  content: 'No notifications';
  padding: 32px;
  color: var(--muted);
  text-align: center;
}
.notification {
  align-items: start;
  padding-block: 14px;
}
.notification .grow > :first-child {
  display: block;
  width: 100%;
  min-height: 36px;
  max-height: 78px;
  overflow: hidden;
  text-align: left;
}
.notification .action {
  padding: 10px 20px 0 0;
  color: #9dbcff;
  font: 14px var(--medium);
}
.notification .round {
  font-size: 12px;
}

.sheet.scrim {
  position: fixed;
  --ground: #000000a6;
}
.system-dialog {
  display: grid;
  gap: 8px;
  width: min(312px, 100%);
  padding: 24px;
  border-radius: 28px;
  background: #232733;
}
.system-dialog .glyph {
  color: #9dbcff;
  font-size: 28px;
}
.system-dialog b {
  margin: 4px 0 12px;
  font-size: 18px;
}
.system-dialog small {
  margin: -8px 0 12px;
}

.switch {
  flex: none;
  width: 50px;
  height: 30px;
  border-radius: 15px;
  appearance: none;
  cursor: pointer;
  transition: background 160ms;
  background: radial-gradient(circle, #fff 10px, transparent 11px) 0 / 30px no-repeat #454b5c;
}
.switch:checked {
  background-color: #3d7bf0;
  background-position: 100%;
}

@media (max-height: 600px) {
  .time-and-date {
    margin-top: 0;
  }
  .time-and-date time {
    font-size: 48px;
  }
}
@media (orientation: landscape) {
  .icons {
    grid-template-columns: repeat(auto-fit, minmax(72px, 1fr));
  }
}
