type OpenSheet = { requestClose: () => void; closed: Promise<void> };

const openSheets = new Set<OpenSheet>();

/** Records a presented sheet. The sheet calls the returned function once its Modal is gone. */
export function registerOpenSheet(requestClose: () => void): () => void {
  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => {
    resolveClosed = resolve;
  });
  const sheet = { requestClose, closed };
  openSheets.add(sheet);

  return () => {
    openSheets.delete(sheet);
    resolveClosed();
  };
}

/**
 * Closes every open sheet and resolves once all are dismissed. iOS drops a modal that is presented
 * while another one is open or closing.
 */
export async function waitForSheetsToClose(): Promise<void> {
  const sheets = [...openSheets];
  sheets.forEach((sheet) => sheet.requestClose());
  await Promise.all(sheets.map((sheet) => sheet.closed));
}
