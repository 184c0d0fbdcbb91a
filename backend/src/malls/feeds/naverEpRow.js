import { z } from 'zod';
import { parseWon } from '../won.js';
import { commonFieldShape, priceSchema } from './fieldSchemas.js';

const SOLD_OUT_CLASS = 'D';
const NEW_CONDITION = '신상품';
// Wholesale, rental and instalment rows state something other than the price of buying one.
const PARTIAL_PRICE_FLAGS = ['도매', '렌탈', '대여', '할부'];

const rowSchema = z.object({
  ...commonFieldShape,
  price_pc: priceSchema,
  class: z.enum(['I', 'U']).optional(),
  product_flag: z.string().optional(),
  minimum_purchase_quantity: z.string().optional(),
});

const soldOutRowSchema = z.object({ ...commonFieldShape, class: z.literal(SOLD_OUT_CLASS) });

function toItemFields(row) {
  return {
    id: row.id,
    url: row.link,
    name: row.title,
    price: row.price_pc,
    // -1, for pay on delivery, is no amount and so becomes unknown.
    shippingFee: parseWon(row.shipping),
    inStock: row.class !== SOLD_OUT_CLASS,
    isUsed: (row.condition?.normalize() ?? NEW_CONDITION) !== NEW_CONDITION,
    isFromPrice:
      PARTIAL_PRICE_FLAGS.includes(row.product_flag) || Number(row.minimum_purchase_quantity) > 1,
    imageUrl: row.image_link,
  };
}

/** Maps a row of a full or summary Naver EP to the fields of a mall item. */
export const naverEpRowSchema = z
  .discriminatedUnion('class', [rowSchema, soldOutRowSchema], 'expected I, U or D')
  .transform(toItemFields);
