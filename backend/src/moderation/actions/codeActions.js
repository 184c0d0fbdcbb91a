import { CODE_KINDS } from '@salgak/common/codes';
import { toKoreanDay } from '@salgak/common/koreanTime';
import { z } from 'zod';
import { MAX_BENEFIT_LENGTH } from '../../codes/extraction/benefits.js';
import { findSiteByName } from '../../codes/sites.js';
import { lockCodes } from '../../codes/storeCodes.js';
import { ConflictError, NotFoundError } from '../../core/errors.js';

const MAX_NAME_LENGTH = 40;

const nameSchema = z.string().trim().normalize('NFC').min(1).max(MAX_NAME_LENGTH);
const daySchema = z.iso.date().startsWith('20').nullish();

const termsShape = {
  kind: z.enum(CODE_KINDS),
  siteUrl: z.httpUrl(),
  benefit: z.string().trim().min(1).max(MAX_BENEFIT_LENGTH),
  startsAt: daySchema,
  expiresAt: daySchema,
  sourceUrl: z.httpUrl().nullish(),
};

/** An entry or an edit counts as a confirmation, and discovery does not overwrite it. */
function buildConfirmation({ clock }) {
  const lastCheckedAt = toKoreanDay(clock.now());
  return { sourceType: 'moderator', dealId: null, valid: true, lastCheckedAt };
}

async function createCode(context, fields, transaction) {
  const { db } = context;
  const site = findSiteByName(fields.site)?.name ?? fields.site;

  await lockCodes(context, transaction);
  if (await db.DiscountCode.findOne({ where: { site, code: fields.code }, transaction })) {
    throw new ConflictError('이미 등록된 할인코드예요.');
  }
  await db.DiscountCode.create({ ...fields, site, ...buildConfirmation(context) }, { transaction });
}

async function updateCode(context, { id, ...fields }, transaction) {
  const { db } = context;
  await lockCodes(context, transaction);
  const [updatedCount] = await db.DiscountCode.update(fields, { where: { id }, transaction });
  if (updatedCount === 0) throw new NotFoundError('할인코드를 찾을 수 없어요.');
}

function editCode(context, fields, transaction) {
  return updateCode(context, { ...fields, ...buildConfirmation(context) }, transaction);
}

export const codeActions = [
  {
    name: 'create_code',
    path: '/codes',
    inputShape: { site: nameSchema, code: nameSchema.regex(/^\S+$/), ...termsShape },
    apply: createCode,
  },
  {
    name: 'edit_code',
    path: '/codes/:id/edit',
    inputShape: z.object(termsShape).partial().shape,
    apply: editCode,
  },
  {
    name: 'hide_code',
    path: '/codes/:id/hide',
    inputShape: { isHidden: z.boolean().default(true) },
    apply: updateCode,
  },
];
