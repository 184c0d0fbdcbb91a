import { DataTypes } from 'sequelize';
import { defineRequired, defineUuidKey } from '../core/columns.js';

export function defineProductModels(sequelize) {
  const Product = sequelize.define('Product', {
    id: defineUuidKey(),
    name: defineRequired(DataTypes.TEXT),
    normalizedKey: defineRequired(DataTypes.TEXT),
    imageUrl: DataTypes.TEXT,
    category: defineRequired(DataTypes.TEXT, 'etc'),
    pack: DataTypes.JSONB,
    lowestEver: DataTypes.INTEGER,
    lowestEverAt: DataTypes.DATEONLY,
    currentLowest: DataTypes.INTEGER,
    tracked: defineRequired(DataTypes.BOOLEAN, true),
  });

  return { Product };
}
