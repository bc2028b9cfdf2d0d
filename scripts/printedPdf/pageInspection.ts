// These functions run inside the browser page, so they can refer to nothing outside themselves.

/** Returns a description of each page, cell or figure strip that its content overflows. */
export function findOverflows(): string[] {
  return [...document.querySelectorAll('.page')].flatMap((page, pageIndex) => {
    const isTooTall = page.clientHeight > parseFloat(getComputedStyle(page).minHeight);
    const wideElements = [...page.querySelectorAll('td, th, p, dl')].filter(
      (element) => element.scrollWidth > element.clientWidth,
    );
    return [
      ...(isTooTall ? [`page ${pageIndex + 1} is ${page.clientHeight} px tall`] : []),
      ...wideElements.map(
        (element) => `page ${pageIndex + 1} is too narrow for ${element.outerHTML}`,
      ),
    ];
  });
}

/** Returns, for each column of the log that has a total, that total and the sum of its rows. */
export function sumLogColumns(): { totalHundredths: number; rowSumHundredths: number }[] {
  const readFigures = (row: Element | undefined) =>
    [...(row?.querySelectorAll('.right') ?? [])].map((cell) =>
      Number(cell.textContent.replace(/\D/g, '')),
    );
  const tripFigures = [...document.querySelectorAll('tr.trip')].map(readFigures);
  return readFigures([...document.querySelectorAll('tr.total')].at(-1))
    .map((totalHundredths, columnIndex) => ({
      totalHundredths,
      rowSumHundredths: tripFigures.reduce((sum, figures) => sum + (figures[columnIndex] ?? 0), 0),
    }))
    .filter(({ totalHundredths }) => totalHundredths > 0);
}
