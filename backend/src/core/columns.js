import { DataTypes } from 'sequelize';

// Sequelize mutates attribute definitions, so each model needs objects of its own.

export function defineUuidKey() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function defineRequired(type, defaultValue) {
  return { type, allowNull: false, ...(defaultValue !== undefined && { defaultValue }) };
}
