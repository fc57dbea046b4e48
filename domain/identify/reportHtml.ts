import { fromByteArray } from 'base64-js';

import { JPEG_DATA_URI_PREFIX } from '@/domain/media/photoFormat';

/** Has no location field, so that a report cannot reveal where the find was made. */
export interface ExpertReport {
  language: string;
  title: string;
  dateText: string;
  photos: Uint8Array[];
  sections: { heading: string; lines: string[] }[];
}

const STYLESHEET = `
  @page { margin: 16mm; }
  body { font: 12pt sans-serif; }
  h2 { font-size: 13pt; }
  img { display: block; max-width: 100%; max-height: 220mm; margin-top: 6mm; break-inside: avoid; }`;

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Photos are inlined, because the iOS print renderer cannot load local files. */
export function renderReportHtml(report: ExpertReport): string {
  return [
    `<!doctype html><html lang="${escapeHtml(report.language)}"><head><meta charset="utf-8">`,
    renderElement('title', report.title),
    `<style>${STYLESHEET}</style></head><body>`,
    renderElement('h1', report.title),
    renderElement('p', report.dateText),
    ...report.sections.flatMap(({ heading, lines }) => [
      renderElement('h2', heading),
      ...lines.map((line) => renderElement('p', line)),
    ]),
    ...report.photos.map(
      (bytes) => `<img alt="" src="${JPEG_DATA_URI_PREFIX}${fromByteArray(bytes)}">`,
    ),
    '</body></html>',
  ].join('\n');
}
