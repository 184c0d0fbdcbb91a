import { calculateUnitPrice, UNITS } from '@salgak/common/unitPrice';
import { z } from 'zod';
import { calculatorStrings } from '../../constants/strings/calculator';
import { parseAmount, parseWon } from '../../utils/parseAmount';

export const MAX_ROW_COUNT = 5;

const createNumberSchema = (parseNumber) =>
  z.string().refine((text) => !Number.isNaN(parseNumber(text)), calculatorStrings.invalidNumber);

export const calculatorSchema = z.object({
  rows: z.array(
    z.object({
      price: createNumberSchema(parseWon),
      count: createNumberSchema(parseAmount),
      unitSize: createNumberSchema(parseAmount),
      unit: z.enum(UNITS),
    }),
  ),
});

/** Builds the text values of a row. `values` may come from a deal or from a deep link. */
export function createRow({ price = '', count = 1, unitSize = '', unit } = {}) {
  return {
    price: String(price),
    count: String(count),
    unitSize: String(unitSize),
    unit: UNITS.includes(unit) ? unit : UNITS[0],
  };
}

function calculateRowPrice({ price, count, unitSize, unit }) {
  const input = { price: parseWon(price), count: parseAmount(count), unit };
  return { unit, price: calculateUnitPrice({ ...input, unitSize: parseAmount(unitSize) }) };
}

/**
 * Returns, for each row, null if it is incomplete, or its unit `price` and how it compares with
 * the other rows of its `unit`: `isCheapest`, or else `premiumPercent` above the cheapest.
 */
export function compareRows(rows) {
  const unitPrices = rows.map(calculateRowPrice);

  return unitPrices.map(({ unit, price }) => {
    if (price === null) return null;
    const comparablePrices = unitPrices
      .filter((other) => other.unit === unit && other.price !== null)
      .map((other) => other.price);
    const lowest = Math.min(...comparablePrices);
    return {
      unit,
      price,
      isCheapest: comparablePrices.length > 1 && price === lowest,
      premiumPercent: lowest > 0 ? Math.round((price / lowest - 1) * 100) : 0,
    };
  });
}
