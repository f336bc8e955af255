import { compareAcuity } from "./compareAcuity";

export const MIN_KAPPA_DECISIONS = 10;

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns { suggestedLevel, finalLevel, count } for each cell, row by row. */
export function listCells(countsByLevel) {
  return countsByLevel.flatMap((row, rowIndex) =>
    row.map((count, columnIndex) => ({
      suggestedLevel: rowIndex + 1,
      finalLevel: columnIndex + 1,
      count,
    })),
  );
}

function countDecisions(cells, isIncluded) {
  return sumBy(cells.filter(isIncluded), (cell) => cell.count);
}

/** Returns the cell's expected count if the two levels were independent. */
function getChanceCount(cells, { suggestedLevel, finalLevel }, decidedCount) {
  const rowTotal = countDecisions(cells, (cell) => cell.suggestedLevel === suggestedLevel);
  const columnTotal = countDecisions(cells, (cell) => cell.finalLevel === finalLevel);
  return (rowTotal * columnTotal) / decidedCount;
}

/** Linear weighted kappa: 1 - observed / chance disagreement, weighted by level distance. */
function computeKappa(cells, decidedCount) {
  if (decidedCount < MIN_KAPPA_DECISIONS) {
    return { kappa: null, kappaUnavailableReason: "tooFewDecisions" };
  }
  const getDistance = (cell) => Math.abs(cell.finalLevel - cell.suggestedLevel);
  const observedDisagreement = sumBy(cells, (cell) => getDistance(cell) * cell.count);
  const chanceDisagreement = sumBy(
    cells,
    (cell) => getDistance(cell) * getChanceCount(cells, cell, decidedCount),
  );
  // The denominator is 0 when every decision confirms the same level.
  if (chanceDisagreement === 0) {
    return { kappa: null, kappaUnavailableReason: "undefined" };
  }
  return { kappa: 1 - observedDisagreement / chanceDisagreement, kappaUnavailableReason: null };
}

/**
 * Summarizes `countsByLevel[suggestedLevel - 1][finalLevel - 1]`. `higherCount` and `lowerCount`
 * count overrides to higher and lower acuity.
 */
export function summarizeAgreement(countsByLevel) {
  const cells = listCells(countsByLevel);
  const countByAcuity = (acuity) =>
    countDecisions(cells, (cell) => compareAcuity(cell.finalLevel, cell.suggestedLevel) === acuity);
  const decidedCount = sumBy(cells, (cell) => cell.count);
  return {
    decidedCount,
    confirmedCount: countByAcuity("same"),
    higherCount: countByAcuity("higher"),
    lowerCount: countByAcuity("lower"),
    ...computeKappa(cells, decidedCount),
  };
}
