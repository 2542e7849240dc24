.preview {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  padding: 16px;
  background: #232326;
  color: #fafafa;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview iframe {
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 8px solid #000;
  border-radius: 28px;
  background: #0a0a0a;
}
.preview aside {
  width: 300px;
  overflow-y: auto;
}
.preview h1 {
  font-size: 20px;
}
.preview fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #3f3f46;
  border-radius: 10px;
}
.preview legend {
  color: #a1a1aa;
}
.preview :is(button, select, input:not([type='checkbox'])) {
  min-width: 0;
  padding: 6px 10px;
  font: inherit;
}

/* These rules make the browser draw text and switches as a phone does. */
* {
  text-rendering: geometricPrecision;
}
button,
[role='radio'],
[role='checkbox'] {
  user-select: none;
}
::selection {
  background: #ef6f4f66;
}
div:has(+ input[role='switch']) {
  background-color: #fafafa !important;
}
/* A field's frame shows the focus. */
:is(input, textarea):not(.preview *) {
  outline: none;
}
