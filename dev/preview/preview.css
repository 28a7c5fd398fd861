body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}
#phone {
  display: flex;
  height: 100dvh;
  overflow: hidden;
  background: #0f172a;
}
#phone,
body > div {
  color-scheme: dark;
}
#phone * {
  scrollbar-width: thin;
}
select {
  font-family: inherit !important;
  text-overflow: ellipsis;
}
/* The equivalent of AppText's lineBreakStrategyIOS. */
html:lang(ko) {
  word-break: keep-all;
}
.closed-app {
  margin: auto;
  color: #cbd5e1;
}
#panel {
  padding: 16px;
}

@media (min-width: 760px) {
  /* A dialog is appended to the body, so it gets the frame's geometry too. */
  #phone,
  body > div:has([aria-modal]) {
    position: fixed;
    top: 24px;
    left: 32px;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 24px;
    overflow: hidden;
    contain: paint;
  }
  #phone {
    box-shadow: 0 0 0 10px #020617;
  }
  #panel {
    margin-left: 444px;
    columns: 300px;
  }
}

#panel section {
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 8px;
  background: #fff;
  break-inside: avoid;
}
#panel h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
#panel p {
  margin: 4px 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#panel ul {
  max-height: 420px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
#panel li {
  padding: 6px 0;
  border-top: 1px solid #e2e8f0;
}
#panel label {
  display: block;
  padding: 3px 0;
}
#panel button {
  margin: 2px 4px 2px 0;
  padding: 5px 10px;
  font: inherit;
}
#panel small {
  color: #475569;
}
#panel .widget {
  padding: 12px;
  border: 1px solid #94a3b8;
  border-radius: 20px;
  background: light-dark(#f8fafc, #0f172a);
  color: light-dark(#0f172a, #f8fafc);
  text-align: center;
}
#panel .widget strong {
  padding: 3px 12px;
  border-radius: 12px;
}
#panel .widget time {
  display: block;
  margin: 6px;
  font-size: 26px;
  font-weight: 700;
}
#panel .widget button {
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #2563eb;
  color: #fff;
  font-weight: 700;
}
