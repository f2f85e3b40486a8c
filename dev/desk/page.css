.page {
  display: flex;
  height: 100%;
}
.stand {
  display: grid;
  flex: none;
  place-items: center;
  padding: 0 32px;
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
