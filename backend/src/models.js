import { defineAccountModels } from './accounts/models.js';
import { defineAlertModels } from './alerts/models.js';
import { defineCodeModels } from './codes/models.js';
import { defineBoardModels } from './collector/boards/models.js';
import { defineCommentModels } from './comments/models.js';
import { defineHttpModels } from './core/http/models.js';
import { defineCoreModels } from './core/models.js';
import { defineDealModels } from './deals/models.js';
import { defineModerationModels } from './moderation/models.js';
import { defineObservationModels } from './observations/models.js';
import { definePriceModels } from './prices/models.js';
import { defineProductModels } from './products/models.js';
import { definePushModels } from './push/models.js';
import { defineWishModels } from './wishes/models.js';

export function defineModels(sequelize) {
  return {
    ...defineAccountModels(sequelize),
    ...defineAlertModels(sequelize),
    ...defineBoardModels(sequelize),
    ...defineCoreModels(sequelize),
    ...defineDealModels(sequelize),
    ...defineHttpModels(sequelize),
    ...definePriceModels(sequelize),
    ...defineObservationModels(sequelize),
    ...defineProductModels(sequelize),
    ...definePushModels(sequelize),
    ...defineCommentModels(sequelize),
    ...defineWishModels(sequelize),
    ...defineCodeModels(sequelize),
    ...defineModerationModels(sequelize),
  };
}
