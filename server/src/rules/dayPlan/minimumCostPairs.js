import { munkres } from 'munkres';

/** Pairs each row with a distinct column, as far as there are columns, at the least total `getCost(row, column)`. */
export function findMinimumCostPairs(rows, columns, getCost) {
  if (rows.length === 0 || columns.length === 0) return [];
  const costMatrix = rows.map((row) => {
    const costs = new Float64Array(columns.length);
    columns.forEach((column, columnIndex) => {
      costs[columnIndex] = getCost(row, column);
    });
    return costs;
  });
  return munkres(costMatrix).map(([rowIndex, columnIndex]) => [rows[rowIndex], columns[columnIndex]]);
}
