import sharp from 'sharp';

/** Draws a till receipt for a demo expense and returns it as a JPEG. */
export function drawReceipt({merchant, reason, amount}) {
  const total = amount.toFixed(2);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="monospace" font-size="22">
      <rect width="600" height="800" fill="#b9a88f"/>
      <g transform="rotate(-2 300 400)">
        <rect x="80" y="60" width="440" height="680" fill="#fdfcf8"/>
        <text x="300" y="150" font-size="30" font-weight="bold" text-anchor="middle">${merchant}</text>
        <text x="300" y="190" text-anchor="middle">Selangor, Malaysia</text>
        <path d="M110 240h380M110 400h380" stroke="#555" stroke-dasharray="8"/>
        <text x="110" y="320">${reason}</text>
        <text x="490" y="320" text-anchor="end">${total}</text>
        <text x="110" y="470" font-size="32" font-weight="bold">TOTAL RM</text>
        <text x="490" y="470" font-size="32" font-weight="bold" text-anchor="end">${total}</text>
        <text x="300" y="650" text-anchor="middle">Thank you</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
