import { defineAccountModels } from './accounts/models.js';
import { defineAlertModels } from './alerts/models.js';
import { defineCommentModels } from './comments/models.js';
import { defineHttpModels } from './core/http/models.js';
import { defineCoreModels } from './core/models.js';
import { defineDealModels } from './deals/models.js';
import { definePriceModels } from './prices/models.js';
import { defineProductModels } from './products/models.js';
import { definePushModels } from './push/models.js';
import { defineWishModels } from './wishes/models.js';

export function defineModels(sequelize) {
  return {
    ...defineAccountModels(sequelize),
    ...defineAlertModels(sequelize),
    ...defineCoreModels(sequelize),
    ...defineDealModels(sequelize),
    ...defineHttpModels(sequelize),
    ...definePriceModels(sequelize),
    ...defineProductModels(sequelize),
    ...definePushModels(sequelize),
    ...defineCommentModels(sequelize),
    ...defineWishModels(sequelize),
  };
}
