/** The app's light theme. The document is printed or opened from a mail client, so it has no dark one. */
export const HTML_STYLES = `
* { box-sizing: border-box; }
body { margin: 0; padding: 24px; background: #F5F4F0; color: #11181C;
  font: 15px/1.4 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; }
main { max-width: 1000px; margin: 0 auto; padding: 24px; background: #FFFFFF;
  border-left: 4px solid #0A7EA4; border-radius: 8px; overflow-x: auto; }
header { padding-bottom: 12px; border-bottom: 2px solid #0A7EA4; }
h1 { margin: 0; font-size: 26px; }
p { margin: 4px 0 0; color: #5F676C; }
.brand { margin: 0; color: #086A8A; font-size: 13px; font-weight: 700; letter-spacing: .06em; text-transform: uppercase; }
.empty { padding: 32px 0; text-align: center; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 8px; border-bottom: 1px solid #E6E8EA; text-align: left; vertical-align: top; }
th { color: #5F676C; font-size: 11px; letter-spacing: .04em; text-transform: uppercase; }
th:nth-child(-n+2), td:nth-child(-n+2) { width: 1%; text-align: center; }
td:nth-child(3) { width: 38%; min-width: 10em; overflow-wrap: anywhere; }
td:nth-child(4) { font-weight: 600; white-space: nowrap; }
td:nth-child(n+4) { font-size: 13px; line-height: 21px; }
small { display: block; font-size: 12px; font-weight: 400; line-height: 1.4; }
.notes { color: #5F676C; font-size: 13px; white-space: pre-wrap; }
.overdue { background: #FDECEA; }
.overdue td:nth-child(4) { color: #B42318; }
.dueToday { background: #FFF3D6; }
.dueToday td:nth-child(4) { color: #8A5200; }
.done { color: #5F676C; }
@media screen and (max-width: 640px) {
  body { padding: 8px; }
  main { padding: 12px; }
  th, td { padding: 8px 4px; }
}
@media print {
  body { padding: 0; background: none; font-size: 13px; }
  main { max-width: none; padding: 0; border: 0; overflow: visible; }
  tr { break-inside: avoid; print-color-adjust: exact; }
}
`;
