body {
  max-width: 60rem;
  word-break: keep-all;
  margin: 0 auto;
  padding: 1rem;
  background: #f5f2ee;
  color: #111827;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
header,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
h1 {
  flex: 1;
  color: #0f766e;
}
h2 {
  margin: 0 0 0.5rem;
  font-size: 1.1rem;
}
section {
  margin-bottom: 1rem;
  padding: 1rem 1.25rem;
  overflow-x: auto;
  border-radius: 1rem;
  background: #fff;
}
table {
  width: 100%;
  border-collapse: collapse;
}
td {
  padding: 0.4rem 0.5rem 0.4rem 0;
  border-top: 1px solid #e5e7eb;
}
td form {
  justify-content: flex-end;
}
input {
  flex: 1;
}
input,
select,
button {
  padding: 0.4rem 0.75rem;
  border: 1px solid #9ca3af;
  border-radius: 0.5rem;
  font: inherit;
}
button {
  border-color: #0f766e;
  background: #0f766e;
  color: #fff;
  white-space: nowrap;
  cursor: pointer;
}
