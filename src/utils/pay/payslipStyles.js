import {lightTheme} from '../../theme/tokens';

const {colors, tones} = lightTheme;

// The margins are body padding, so they do not depend on a renderer's @page support.
export const PAYSLIP_STYLES = `
  @page { size: A4; margin: 44px 0 0; }
  @page :first { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    padding: 44px 52px 0;
    color: ${colors.text};
    font: 12px/16px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header, .summary { display: flex; align-items: center; gap: 24px; }
  header { padding-bottom: 16px; border-bottom: 2px solid ${tones.accent.text}; }
  h1, .title { font-size: 17px; line-height: 22px; font-weight: 700; }
  .title { color: ${tones.accent.text}; }
  .fill { flex: 1; min-width: 0; }
  .end { text-align: right; white-space: nowrap; }
  .summary { margin-top: 18px; }
  .name { margin: 2px 0; font-size: 14px; line-height: 19px; font-weight: 600; }
  .net { padding: 14px 20px; border-radius: 12px; background: ${tones.accent.tint}; }
  .net strong { font-size: 26px; line-height: 34px; }
  .detail { color: ${colors.secondary}; font-size: 11px; font-weight: 400; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th {
    padding: 16px 0 4px;
    color: ${colors.tertiary};
    font-size: 10px;
    letter-spacing: 0.06em;
    text-align: left;
    text-transform: uppercase;
  }
  th, td { border-bottom: 1px solid ${colors.border}; }
  .amounts td { padding: 7px 0; font-weight: 500; vertical-align: baseline; }
  tr { break-inside: avoid; }
  .amounts td.detail { padding-left: 12px; font-weight: 400; white-space: pre-line; }
  .amounts .total td {
    padding-top: 10px;
    border-top: 2px solid ${colors.text};
    border-bottom: 0;
    font-size: 14px;
    font-weight: 700;
  }
  .items td { padding: 2px 0; font-size: 10px; }
  .items td, .email { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .items td.detail { white-space: normal; }
  footer { margin-top: 16px; color: ${colors.secondary}; font-size: 10px; }
`;
