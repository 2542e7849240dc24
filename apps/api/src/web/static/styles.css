:root {
  color-scheme: dark;
}
* {
  box-sizing: border-box;
}
body {
  max-width: 520px;
  margin: 0 auto;
  padding: 24px 20px 48px;
  background: #0a0a0a;
  color: #fafafa;
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  gap: 10px;
  align-items: center;
  margin-bottom: 28px;
  font-size: 20px;
  font-weight: 600;
}
h1 {
  margin: 0 0 8px;
  font-size: 28px;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  margin: 0 0 4px;
  font-size: 17px;
  font-weight: 600;
}
p,
ul {
  margin: 0;
  color: #a1a1aa;
}
ul {
  padding-left: 20px;
}
section,
form {
  margin-top: 16px;
  padding: 16px;
  border: 1px solid #3f3f46;
  border-radius: 16px;
  background: #18181b;
}
form,
label {
  display: grid;
  gap: 16px;
}
label {
  gap: 6px;
  font-size: 14px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border-radius: 10px;
  font: inherit;
  font-size: 17px;
}
input {
  border: 1px solid #71717a;
  background: #0a0a0a;
  font-weight: 400;
}
button {
  border: 0;
  background: #ef6f4f;
  color: #0a0a0a;
  font-weight: 600;
  cursor: pointer;
}
[role='alert'] {
  color: #f87171;
}
footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 16px;
}
a {
  padding: 10px 0;
  color: #fb923c;
}
form a {
  justify-self: center;
}
