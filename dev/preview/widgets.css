.glances {
  display: grid;
  grid-template-columns: 158px 164px;
  gap: 16px;
  align-items: end;
  justify-content: center;
  max-width: 380px;
  font:
    12px/1.4 Nunito-Medium,
    sans-serif;
  text-align: center;
}

.glances figure,
.glances p {
  margin: 0;
}

.glances figcaption {
  margin-top: 6px;
}

.glances-wide {
  grid-column: 1 / -1;
}

.glance {
  --glance-bold: Nunito-Bold;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  justify-content: center;
  /* Each font's own line height, which is what native text uses. */
  line-height: 1.364;
}

.glance:lang(ta) {
  line-height: 1.24;
}

.glance-light {
  --glance-background: #faf7f1;
  --glance-foreground: #0b6e7f;
}

.glance-dark {
  --glance-background: #0f1c21;
  --glance-foreground: #6fd0df;
}

.glance-small,
.glance-medium,
.glance-watch {
  height: 158px;
  padding: 12px;
  border-radius: 22px;
  background: var(--glance-background);
  color: var(--glance-foreground);
  box-shadow:
    0 0 0 1px #80808033,
    0 4px 14px #0000001a;
}

.glance-medium {
  padding: 12px 16px;
}

.glance-watch {
  height: 196px;
  padding: 14px 6px;
  border: 7px solid #05090b;
  border-radius: 42px;
  box-shadow: 0 0 0 2px #6d777b;
}

.glance-label {
  min-width: 0;
  font-family: var(--glance-regular), sans-serif;
}

/* The weight is for Chinese, which falls back to the system font. */
.glance-bold {
  font-family: var(--glance-bold), sans-serif;
  font-weight: 700;
  font-synthesis: none;
}

.glance-heading {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
}

.glance-warning {
  padding: 1px 7px;
  border-radius: 99px;
  background: var(--glance-foreground);
  color: var(--glance-background);
}

.glance-gauge {
  flex: 0 1 auto;
  min-height: 0;
  margin: 2px 0;
}

.glance-halves {
  display: grid;
  grid-template: minmax(0, 1fr) / 124px minmax(0, 1fr);
  gap: 14px;
  height: 100%;
}

.glance-reading {
  align-self: center;
}

.glance-words {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  text-align: start;
}

.glance-words .glance-heading {
  justify-content: start;
}

.glance-wind {
  height: 32px;
  margin: 4px 0;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
}

.glances-lock {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 20px;
  justify-content: center;
  padding: 14px;
  border-radius: 22px;
  background: linear-gradient(160deg, #1c3d4d, #33566b);
  color: #ffffff;
}

/* The system sets this line in its own font, and cuts it short instead of shrinking it. */
.glance-inline {
  display: block;
  width: 234px;
  overflow: hidden;
  font:
    15px/1.5 var(--glance-bold),
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.glance-circular {
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: #ffffff1f;
}

.glance-rectangular {
  width: 160px;
  height: 72px;
  text-align: start;
}
