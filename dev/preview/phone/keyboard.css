/* The heights of the keyboards, with their suggestion bars, of the phones in phone.css. */
.keyboard {
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  height: 336px;
  padding: 48px calc(var(--inset-side) + 3px)
    calc(var(--inset-bottom) * 2 + 4px);
  background: #2b2b2d;
  color: #fff;
}

@media (max-height: 700px) {
  .keyboard {
    height: 260px;
  }
}

@media (min-height: 900px) {
  .keyboard {
    height: 346px;
  }
}

@media (orientation: landscape) {
  .keyboard {
    height: 200px;
  }
}

.keyboard div {
  display: flex;
  justify-content: center;
  gap: 6px;
}

.keyboard kbd {
  display: grid;
  place-items: center;
  width: calc(10% - 6px);
  border-radius: 5px;
  background: #5c5c5e;
}

.keyboard kbd::before {
  content: attr(data-key);
}

.keyboard div:last-child kbd,
.keyboard.numeric kbd {
  width: calc(33% - 6px);
}
