@page {
  size: A4;
  margin: 18mm;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 8pt Helvetica, Roboto, Arial, sans-serif;
    color: #5c697e;
  }
}
@media screen {
  body { box-sizing: border-box; min-height: 297mm; padding: 18mm; }
}

html { background: #fff; color-scheme: only light; }
body {
  margin: 0;
  color: #121b2b;
  font: 11pt/1.45 Helvetica, Roboto, Arial, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.multiline { white-space: pre-line; }

header { display: flex; justify-content: space-between; align-items: flex-start; gap: 10mm; }
.brand { display: flex; align-items: center; gap: 4mm; font-size: 15pt; overflow-wrap: anywhere; }
.brand img { max-width: 45mm; max-height: 18mm; }
address { flex: none; max-width: 70mm; color: #465368; font-size: 10pt; font-style: normal; text-align: right; }

h1 { margin: 12mm 0 6mm; font-size: 26pt; }
dl { display: flex; gap: 9mm; margin: 0 0 10mm; white-space: nowrap; }
.customer { flex: 1; white-space: normal; overflow-wrap: anywhere; }
dt { color: #5c697e; font-size: 9.5pt; }
dd { margin: 0; }
dt + dd { font-weight: bold; }

table { border-collapse: collapse; }
th, td { padding: 2.5mm 3mm; text-align: right; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { text-align: left; }
tr, .summary { break-inside: avoid; }
.lines { width: 100%; }
.lines th { background: #ecf1f8; color: #465368; font-size: 9.5pt; }
.lines td { border-bottom: 1px solid #dfe6f0; }
.lines .multiline { width: 100%; white-space: pre-line; overflow-wrap: anywhere; }

.totals { min-width: 80mm; margin: 4mm 0 12mm auto; }
.totals td { padding-block: 1.2mm; color: #465368; }
.totals .total td { border-top: 2px solid #121b2b; color: #121b2b; font-size: 14pt; font-weight: bold; }
p { color: #465368; }
footer {
  display: flex;
  justify-content: space-between;
  gap: 10mm;
  margin-top: 10mm;
  padding-top: 3mm;
  border-top: 1px solid #dfe6f0;
  color: #5c697e;
  font-size: 9pt;
}
