import type { PdfDocument } from '../services/files';
import { lightColors as colors } from '../theme/tokens';
import { Markup } from './html';

const MARGIN = 40;
const A4_PAGE = { width: 595, height: 842, margin: MARGIN };
const LETTER_PAGE = { width: 612, height: 792, margin: MARGIN };

/** The regions that CLDR lists for US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPage(regionCode: string | null): PdfDocument['page'] {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
}

/**
 * iOS takes its margins from expo-print's options and Android from CSS, so the `@page` rule excludes
 * iOS. iOS also repeats no table header and may split a row, so there each week stays on one page.
 * Neither print view has the app's fonts, so the document uses the system's.
 */
export function buildStyleSheet({ width, height, margin }: PdfDocument['page']): Markup {
  return new Markup(`
    @supports not (-webkit-touch-callout: none) {
      @page {
        size: ${width}pt ${height}pt;
        margin: ${margin}pt;
        @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.textMuted}; }
      }
    }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; font: 9pt/1.4 -apple-system, Roboto, "Noto Sans", Helvetica, sans-serif; color: ${colors.text}; font-variant-numeric: tabular-nums; }
    header { padding: 20pt 22pt; border-radius: 12pt; background: ${colors.hero}; color: ${colors.onHero}; }
    h1 { margin: 2pt 0 12pt; font-size: 22pt; line-height: 1.15; letter-spacing: -0.4pt; overflow-wrap: anywhere; }
    h2, dt, .eyebrow, thead th { font-size: 7pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; color: ${colors.textMuted}; }
    h2 { margin: 20pt 0 2pt; page-break-after: avoid; }
    header dt, header .eyebrow { color: ${colors.onHeroMuted}; }
    dl { display: flex; flex-wrap: wrap; gap: 8pt 28pt; margin: 0; }
    dd { margin: 1pt 0 0; font-size: 10pt; overflow-wrap: anywhere; }
    .totals { gap: 8pt; margin-top: 10pt; }
    .totals div { flex: 1 1 auto; padding: 10pt 14pt; border: 0.75pt solid ${colors.border}; border-radius: 9pt; }
    .totals dd { font-size: 17pt; font-weight: 700; letter-spacing: -0.3pt; }
    section { padding-top: 14pt; }
    thead, tr { break-inside: avoid; }
    @supports (-webkit-touch-callout: none) { section { page-break-inside: avoid; } }
    .week { padding-bottom: 0; font-size: 10.5pt; font-weight: 700; text-align: left; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 4pt 0 4pt 6pt; text-align: right; vertical-align: top; overflow-wrap: anywhere; }
    th:first-child, td:first-child { padding-left: 0; }
    thead th { border-bottom: 1pt solid ${colors.hero}; }
    tbody td { border-bottom: 0.5pt solid ${colors.border}; }
    .text { text-align: left; }
    .detail { color: ${colors.textSecondary}; font-size: 8pt; white-space: pre-line; }
    .subtotal { break-before: avoid; }
    .subtotal td { border: 0; font-weight: 700; }
    .dot { display: inline-block; width: 6pt; height: 6pt; margin-right: 5pt; border-radius: 3pt; }
    .explanation { margin: 6pt 0 0; font-size: 7.5pt; color: ${colors.textMuted}; }
  `);
}
