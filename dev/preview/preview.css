body {
  margin: 0;
  background: #e4ebec;
  color: #17313a;
  font:
    14px/1.4 Nunito-Medium,
    NotoSansTamil-Regular,
    sans-serif;
}
#preview {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
#preview > iframe {
  position: sticky;
  top: 16px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #10242b;
  border-radius: 36px;
  box-shadow: 0 16px 40px #17313a40;
}
@media (max-width: 1240px) {
  #preview > iframe {
    position: static;
  }
}
.column {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  width: 380px;
}
.column:first-child {
  width: 340px;
}
h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  font: 24px Nunito-ExtraBold;
}
h1 img {
  width: 40px;
  border-radius: 10px;
}
strong,
summary {
  font:
    14px Nunito-Bold,
    NotoSansTamil-Bold,
    sans-serif;
}
code {
  white-space: nowrap;
}
.banner {
  margin: 0;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fdf0d2;
  color: #5c3900;
}
.panel {
  display: grid;
  gap: 8px;
  padding: 12px 16px 16px;
  border-radius: 16px;
  background: white;
  h2 {
    margin: 0;
    font: 16px Nunito-ExtraBold;
  }
  p {
    margin: 0;
    color: #52656b;
  }
  button,
  input,
  select {
    padding: 6px 12px;
    border: 1px solid #7c8c91;
    border-radius: 10px;
    background: white;
    color: inherit;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
  [aria-pressed='true'] {
    border-color: #0b6e7f;
    background: #0b6e7f;
    color: white;
  }
  .message {
    display: grid;
    padding: 10px 12px;
    border: 0;
    border-radius: 12px;
    background: #f0f4f4;
    text-align: left;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
}
