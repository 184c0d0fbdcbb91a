import { defineAccountModels } from './accounts/models.js';
import { defineHttpModels } from './core/http/models.js';
import { defineCoreModels } from './core/models.js';
import { defineDealModels } from './deals/models.js';
import { defineProductModels } from './products/models.js';

export function defineModels(sequelize) {
  return {
    ...defineAccountModels(sequelize),
    ...defineCoreModels(sequelize),
    ...defineDealModels(sequelize),
    ...defineHttpModels(sequelize),
    ...defineProductModels(sequelize),
  };
}
