.spread {
  align-self: stretch;
  justify-content: space-evenly;
}
.amber {
  --tint: #ffb04d;
  color: #241500;
}

.sheet.player {
  --ground: linear-gradient(var(--mood, #6b2548), #14101f 75%);
  justify-content: space-between;
}
.player[data-art='cover:pines'] {
  --mood: #125a53;
}
.player[data-art='cover:lanterns'] {
  --mood: #1f327f;
}
.player > .picture {
  margin: 16px auto 4px;
  box-shadow: 0 20px 50px #0007;
}
.player p {
  margin-top: 2px;
  font-size: 16px;
  opacity: 0.75;
}
.player time {
  font-size: 12px;
  opacity: 0.75;
}
.player input {
  accent-color: #fff;
}

.sheet.chat h1 {
  font-size: 18px;
}
.chat header {
  padding-bottom: 16px;
  border-bottom: 1px solid #ffffff17;
}
.chat .thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.thread li {
  width: fit-content;
  max-width: 80%;
  margin-top: 6px;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--tint, #ffffff17);
  font-size: 15px;
  overflow-wrap: anywhere;
}
.thread .own {
  margin-left: auto;
  border-radius: 20px 20px 6px;
  color: #fff;
}

.tile.readout {
  gap: 10px;
  padding: 16px 18px;
  border-radius: 22px;
}
.lengths .pill {
  flex: 1;
  padding: 0;
}

.call {
  --ground: linear-gradient(#2a2f63, #12141b 70%);
}
.call time {
  margin-top: -8px;
  color: var(--muted);
  font-size: 17px;
}
.call .spread {
  margin: 16vh 0 -8vh;
}

.street-map {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #171e2c;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.street-map text {
  fill: var(--muted);
  font-size: 12px;
}
.maps {
  --ground: transparent;
  justify-content: end;
}
.maps .tile {
  padding: 16px;
  border-radius: 24px;
  background: #0c1019;
  box-shadow: 0 8px 32px #0008;
}
.sheet.maps h1 {
  font-size: 22px;
}

.game {
  background:
    radial-gradient(140% 24% at 50% 100%, #150c33 99.4%, transparent),
    radial-gradient(120% 55% at 50% 90%, #d3509b, #53289b 50%, transparent), #130f3a;
}
.sky {
  position: absolute;
  inset: 0 0 30%;
}
.sky span {
  position: absolute;
  width: 2px;
  height: 2px;
  border-radius: 1px;
  background: #fff;
}
.game button {
  position: absolute;
  color: #ffd76a;
  font-size: 48px;
  text-shadow: 0 0 28px #ffb04d;
  translate: -50% -50%;
  transition:
    left 220ms ease-out,
    top 220ms ease-out;
}
.game p {
  display: grid;
  margin: auto auto 7vh;
  color: #d9ccff;
  text-align: center;
}

.sheet.recorder {
  gap: 56px;
}
.recorder .figure {
  font-size: 64px;
}
.recorder .round {
  box-shadow:
    0 0 0 12px #d93a3a2e,
    0 0 0 24px #d93a3a14;
}
