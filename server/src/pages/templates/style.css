/* The colours and sizes are those of src/theme.js. */
* {
  box-sizing: border-box;
}

html {
  background: #0f172a;
  color: #cbd5e1;
  color-scheme: dark;
  font:
    112.5% / 1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(ko) {
  word-break: keep-all;
}

body {
  margin: 0 auto;
  max-width: 36rem;
  padding: 24px 16px;
}

header,
h1,
h2,
dt,
label {
  color: #f8fafc;
  font-weight: 700;
}

header {
  align-items: center;
  display: flex;
  gap: 12px;
}

header::before {
  background: #34d399;
  border-radius: 50%;
  box-shadow:
    0 0 0 6px #34d39959,
    0 0 0 12px #34d39926;
  content: '';
  height: 16px;
  margin: 12px;
  width: 16px;
}

h1 {
  font-size: 1.55rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.15rem;
}

dd,
li {
  margin: 0 0 12px;
}

ul {
  padding-left: 1.2em;
}

a {
  align-items: center;
  color: #93c5fd;
  display: inline-flex;
  min-height: 48px;
}

a[aria-current='true'] {
  color: #f8fafc;
  font-weight: 700;
  text-decoration: none;
}

:focus-visible {
  outline: 3px solid #93c5fd;
  outline-offset: 2px;
}

.card {
  background: #1e293b;
  border: 1px solid #334155;
  border-radius: 12px;
  margin: 16px 0;
  padding: 16px;
}

.card > :first-child {
  margin-top: 0;
}

.card :last-child {
  margin-bottom: 0;
}

.card.danger {
  background: #3f1518;
  border-color: #b91c1c;
  color: #f8fafc;
}

label {
  display: block;
  margin-bottom: 8px;
}

input,
select,
button {
  background: #0f172a;
  border: 1px solid #7c8ba1;
  border-radius: 12px;
  color: #f8fafc;
  font: inherit;
  margin-bottom: 16px;
  min-height: 56px;
  padding: 8px 16px;
  width: 100%;
}

input + .card {
  margin-top: 0;
}

input[aria-invalid='true'] {
  border: 2px solid #fca5a5;
}

button {
  background: #2563eb;
  border-color: transparent;
  cursor: pointer;
  font-weight: 600;
}

button.danger {
  background: #dc2626;
}

a:active,
button:active {
  opacity: 0.7;
}

#error {
  color: #fca5a5;
  margin: 0 0 8px;
  scroll-margin-top: 4rem;
}

#error:empty {
  display: none;
}

footer {
  border-top: 1px solid #334155;
  font-size: 0.9rem;
  margin-top: 24px;
}

nav {
  column-gap: 24px;
  display: flex;
  flex-wrap: wrap;
}
