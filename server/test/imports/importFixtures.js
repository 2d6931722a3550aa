import writeExcelFile from 'write-excel-file/node';

export const VEHICLE_HEADER = 'Plate,Make,Model,Year,Fuel,Seats,Mileage';

export function buildVehicleLine(plate) {
  return `${plate},Citroën,Jumpy,2024,Diesel,9,12500`;
}

/** `file` is the bytes, or the lines of a CSV file. */
export function postFile(caller, path, file, query) {
  const content = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  return caller.post(`/imports/${path}?${new URLSearchParams(query)}`, content);
}

export function listErrors(response) {
  return response.body.errors.map(({ row, column, code }) => [row, column, code]);
}

export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeExcelFile(sheets).toBuffer();
}
