import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'papaparse';

/** Returns the last shared file. The fake printer writes a PDF's HTML as its content. */
export function readSharedFile({ sharer }) {
  const { uri, fileType } = sharer.sharedFiles.at(-1);
  return { fileName: basename(uri), fileType, text: readFileSync(uri, 'utf8') };
}

function parseCells(rowHtml) {
  return [...rowHtml.matchAll(/<t[hd]\b[^>]*>(.*?)<\/t[hd]>/gs)].map(([, text]) => text);
}

/** Returns the cells of each table row that has `className`, still HTML-escaped. */
export function parsePdfRows(html, className) {
  const rowPattern = new RegExp(`<tr class="${className}">(.*?)</tr>`, 'gs');
  return [...html.matchAll(rowPattern)].map(([, rowHtml]) => parseCells(rowHtml));
}

/** Returns the log's trip rows as objects keyed by column title. */
export function parsePdfTrips(html) {
  const titles = parseCells(html.match(/<thead>.*?<\/thead>/gs).at(-1));
  return parsePdfRows(html, 'trip').map((cells) =>
    Object.fromEntries(cells.map((text, index) => [titles[index], text])),
  );
}

export function parseCsvTrips(text) {
  return parse(text, { header: true, skipEmptyLines: true }).data;
}
